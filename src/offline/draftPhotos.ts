import type { RemotePhoto } from './uploadTypes';

/** Pairs a response's photo IDs with their URLs, as the initial value of a `<PhotoField>`. */
export function toRemotePhotos(content: {
  photoIds: string[];
  photoUrls: string[];
}): RemotePhoto[] {
  return content.photoIds.map((id, index) => ({ id, url: content.photoUrls[index] ?? '' }));
}
