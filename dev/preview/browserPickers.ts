import { limits } from '../../src/api/generated/limits';
import type {
  DocumentPickerService,
  PhotoPickerService,
  PickedPhoto,
} from '../../src/services/pickers';

function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: isMultiple });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Resizes and re-encodes as the native picker does. */
async function resizePhoto(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, limits.photo.maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { uri: URL.createObjectURL(photo), mimeType: photo.type };
}

export const browserPhotoPicker: PhotoPickerService = {
  async pickPhotos(_source, maxCount) {
    const files = await chooseFiles('image/*', maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(resizePhoto));
  },
};

export const browserDocumentPicker: DocumentPickerService = {
  async pickDocument() {
    const [file] = await chooseFiles('', false);
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
