import type { Services } from '../../src/services';
import type { PickedDocument, PickedPhoto } from '../../src/services/pickers';
import { createEmitter } from './createEmitter';

export interface FakeSystemDialogs {
  services: Pick<Services, 'documentPicker' | 'photoPicker' | 'share' | 'links'>;
  /** What the user picks next. Leave empty for a user who cancels. */
  selection: { photos: PickedPhoto[]; document: PickedDocument | null };
  sharedLinks: { title: string; message: string; url: string }[];
  sharedFiles: { name: string; mimeType: string; content: string }[];
  /** Links that the app opened. Directions appear as geo: URIs. */
  openedUrls: string[];
  /** Scripts another app opening a link in ours. */
  receiveUrl(url: string): void;
}

export function createFakeSystemDialogs(initialUrl: string | null): FakeSystemDialogs {
  const incomingUrls = createEmitter<string>();
  const dialogs: FakeSystemDialogs = {
    selection: { photos: [], document: null },
    sharedLinks: [],
    sharedFiles: [],
    openedUrls: [],
    receiveUrl: incomingUrls.emit,
    services: {
      documentPicker: { pickDocument: async () => dialogs.selection.document },
      photoPicker: {
        pickPhotos: async (_source, maxCount) => dialogs.selection.photos.slice(0, maxCount),
      },
      share: {
        shareLink: async link => void dialogs.sharedLinks.push(link),
        shareTextFile: async file => void dialogs.sharedFiles.push(file),
      },
      links: {
        getInitialUrl: async () => initialUrl,
        onUrl: incomingUrls.subscribe,
        openUrl: async url => void dialogs.openedUrls.push(url),
        openDirections: async ({ lat, lng }) => void dialogs.openedUrls.push(`geo:${lat},${lng}`),
      },
    },
  };
  return dialogs;
}
