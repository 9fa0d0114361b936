import type { FileService, UploadPart } from '../services/files';
import { createId } from '../utils/createId';
import { getRefusalReason, UploadRefusal } from './uploadRefusal';
import type { DraftPhoto, LocalPhoto } from './uploadTypes';

export type SendPhoto = (id: string, part: UploadPart) => Promise<void>;

export interface UploadPhotos {
  importPhoto(photo: { uri: string; mimeType: string }): Promise<LocalPhoto>;
  /** `index` is the photo's position in its item, which a refusal names. */
  uploadPhoto(photo: DraftPhoto, index: number): Promise<void>;
  /** Makes the next attempt send these photos again: the server drops unattached ones in time. */
  forgetUploads(photos: DraftPhoto[]): void;
  /** Call only while no form is open, since a form's photos belong to no item yet. */
  removeAllExcept(photos: DraftPhoto[]): Promise<void>;
}

export function createUploadPhotos(
  files: FileService,
  directory: string,
  sendPhoto: SendPhoto,
): UploadPhotos {
  const uploadedIds = new Set<string>();

  return {
    async importPhoto({ uri, mimeType }) {
      const id = createId();
      // iOS displays a local image only when its path has an extension.
      const path = `${directory}/${id}.jpg`;
      await files.importFile(uri, path);
      return { id, path, mimeType };
    },

    async uploadPhoto(photo, index) {
      if (!('path' in photo) || uploadedIds.has(photo.id)) {
        return;
      }
      // The network layer reports a missing file as a network error, which would retry for ever.
      if (!(await files.exists(photo.path))) {
        throw new UploadRefusal(`Photo ${index + 1} is no longer on this phone. Please remove it.`);
      }
      try {
        await sendPhoto(photo.id, await files.createUploadPart(photo.path, photo.mimeType));
      } catch (error) {
        const reason = getRefusalReason(error);
        throw reason === null ? error : new UploadRefusal(`Photo ${index + 1}: ${reason}`);
      }
      uploadedIds.add(photo.id);
    },

    forgetUploads(photos) {
      photos.forEach(photo => uploadedIds.delete(photo.id));
    },

    async removeAllExcept(photos) {
      const keptNames = new Set(photos.map(photo => `${photo.id}.jpg`));
      for (const name of await files.listDirectory(directory)) {
        if (!keptNames.has(name)) {
          await files.remove(`${directory}/${name}`);
        }
      }
    },
  };
}
