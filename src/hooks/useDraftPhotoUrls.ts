import { useServices } from '../context/ServicesContext';
import type { DraftPhoto } from '../offline/uploadTypes';
import { useMemo } from 'react';
import { useStableValue } from './useStableValue';

/** Returns what `<Photo>` and `<PhotoStrip>` need, whether or not a photo is uploaded yet. */
export function useDraftPhotoUrls(photos: DraftPhoto[]): string[] {
  const { files } = useServices();
  const stablePhotos = useStableValue(photos);
  return useMemo(
    () => stablePhotos.map(photo => ('url' in photo ? photo.url : files.getUri(photo.path))),
    [files, stablePhotos],
  );
}
