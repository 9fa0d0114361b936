import { readFile, stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPickerService, PickedDocument } from '../pickers';

async function pickAndCopyDocument(): Promise<PickedDocument> {
  // No type filter: Android's document providers report GPX files under arbitrary MIME types.
  const [document] = await pick({ mode: 'import' });
  // A provider's URI expires and may report no size, unlike a local copy.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: 'picked-document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  const copyPath = decodeURI(copy.localUri);
  const { size } = await stat(copyPath);
  return { name: document.name ?? '', sizeBytes: size, readText: () => readFile(copyPath, 'utf8') };
}

export const documentPickerService: DocumentPickerService = {
  async pickDocument() {
    try {
      return await pickAndCopyDocument();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
