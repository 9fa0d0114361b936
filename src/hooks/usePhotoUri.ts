import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useUserScope } from '../context/UserScopeContext';
import { getPhotoFileName, resolvePhotoUrl, type PhotoSize } from '../utils/photoUrls';

export type { PhotoSize };

/**
 * Resolves a root-relative URL from the API, to the copy on the phone if there is one. The URI of a
 * local file is returned as it is.
 */
export function usePhotoUri(url: string, size: PhotoSize): string {
  const { apiUrl, files } = useServices();
  const { photoPathStore } = useUserScope().savedRoutes;
  const savedPath = useStore(photoPathStore, paths => paths[getPhotoFileName(url, size)]);
  const savedUri = useMemo(() => savedPath && files.getUri(savedPath), [files, savedPath]);
  return url.startsWith('/') ? (savedUri ?? resolvePhotoUrl(apiUrl, url, size)) : url;
}
