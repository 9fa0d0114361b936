import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPickerService } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: async path => `content of ${path}`,
  stat: async () => ({ size: 42 }),
}));

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://provider/1', name: 'Park.gpx', size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///App%20Cache/copy' }]);
});

test('measures a document whose provider reports no size', async () => {
  const document = await documentPickerService.pickDocument();

  expect(document).toMatchObject({ name: 'Park.gpx', sizeBytes: 42 });
});

test('reads the local copy through its decoded path', async () => {
  const document = await documentPickerService.pickDocument();

  expect(await document.readText()).toBe('content of file:///App Cache/copy');
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPickerService.pickDocument()).toBeNull();
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documentPickerService.pickDocument()).rejects.toThrow('ENOSPC');
});
