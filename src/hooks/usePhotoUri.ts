import { useServices } from '../context/ServicesContext';

export type PhotoSize = 'thumbnail' | 'full';

/** Resolves a root-relative URL from the API. The URI of a local file is returned as it is. */
export function usePhotoUri(url: string, size: PhotoSize): string {
  const { apiUrl } = useServices();
  if (!url.startsWith('/')) {
    return url;
  }
  return size === 'thumbnail' ? `${apiUrl}${url}&size=thumbnail` : `${apiUrl}${url}`;
}
