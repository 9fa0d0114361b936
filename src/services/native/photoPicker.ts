import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import type { PhotoPickerService } from '../pickers';

const MAX_PHOTO_SIDE_PX = 1600;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // The library resizes only when both limits are set.
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  // At quality 1, iOS keeps a small photo's original bytes, including its GPS metadata.
  quality: 0.8,
};

/** iOS reports the unregistered type image/jpg. */
function normalizeMimeType(type: string | undefined): string {
  return !type || type === 'image/jpg' ? 'image/jpeg' : type;
}

export const photoPickerService: PhotoPickerService = {
  async pickPhotos(source, maxCount) {
    // A selectionLimit of 0 means unlimited.
    if (maxCount < 1) {
      return [];
    }
    const response = await (source === 'camera'
      ? launchCamera(PICKER_OPTIONS)
      : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
    if (response.errorCode) {
      throw new Error(`Photo picker source ${source} failed with code ${response.errorCode}`);
    }
    // Android's fallback picker ignores selectionLimit.
    return (response.assets ?? [])
      .flatMap(({ uri, type }) => (uri ? [{ uri, mimeType: normalizeMimeType(type) }] : []))
      .slice(0, maxCount);
  },
};
