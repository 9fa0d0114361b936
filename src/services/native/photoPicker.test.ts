import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPickerService } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///tmp/a.jpg', type: 'image/jpg' };

beforeEach(() => {
  jest.resetAllMocks();
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });
});

test('resizes to 1,600 px and re-encodes', async () => {
  await photoPickerService.pickPhotos('library', 4);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.8,
    selectionLimit: 4,
  });
});

test('truncates a selection above maxCount', async () => {
  expect(await photoPickerService.pickPhotos('library', 2)).toHaveLength(2);
});

test('does not open the picker when maxCount is 0', async () => {
  await photoPickerService.pickPhotos('library', 0);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('maps image/jpg to image/jpeg', async () => {
  const photos = await photoPickerService.pickPhotos('library', 1);

  expect(photos).toEqual([{ uri: ASSET.uri, mimeType: 'image/jpeg' }]);
});

test('returns no photos when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await photoPickerService.pickPhotos('camera', 1)).toEqual([]);
});

test('rejects when the library reports an error code', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'permission' });

  await expect(photoPickerService.pickPhotos('camera', 1)).rejects.toThrow('permission');
});
