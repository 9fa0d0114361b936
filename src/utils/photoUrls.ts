export const PHOTO_SIZES = ['thumbnail', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** `url` is a root-relative URL from the API. */
export function resolvePhotoUrl(apiUrl: string, url: string, size: PhotoSize): string {
  return size === 'thumbnail' ? `${apiUrl}${url}&size=thumbnail` : `${apiUrl}${url}`;
}

/** Depends only on the photo's ID and size, because the signature in `url` changes over time. */
export function getPhotoFileName(url: string, size: PhotoSize): string {
  return `${url.split('?')[0]?.split('/').at(-1)}-${size}.jpg`;
}
