import * as FileSystem from '@dr.pogodin/react-native-fs';
import { fileService } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each(['writeText', 'appendText'])(
  '%s creates a parent excluded from backups',
  async method => {
    await fileService[method]('user/recording/log', 'text');

    expect(FileSystem.mkdir).toHaveBeenCalledWith('/App Data/pramble/user/recording', {
      NSURLIsExcludedFromBackupKey: true,
    });
  },
);

test('appends UTF-8 text under the private root', async () => {
  await fileService.appendText('log', 'café');

  expect(FileSystem.appendFile).toHaveBeenCalledWith('/App Data/pramble/log', 'café', 'utf8');
});

test('lists a missing directory as empty', async () => {
  FileSystem.exists.mockResolvedValue(false);

  expect(await fileService.listDirectory('missing')).toEqual([]);
});

test('removes a missing path without an error', async () => {
  FileSystem.unlink.mockRejectedValue(new Error('File does not exist'));
  FileSystem.exists.mockResolvedValue(false);

  await expect(fileService.remove('missing')).resolves.toBeUndefined();
});

test('rejects a removal that leaves the path in place', async () => {
  FileSystem.unlink.mockRejectedValue(new Error('EACCES'));
  FileSystem.exists.mockResolvedValue(true);

  await expect(fileService.remove('locked')).rejects.toThrow('EACCES');
});

test('imports from a percent-encoded URI', async () => {
  await fileService.importFile('file:///tmp/my%20photo.jpg', 'photo');

  expect(FileSystem.copyFile).toHaveBeenCalledWith(
    'file:///tmp/my photo.jpg',
    '/App Data/pramble/photo',
  );
});

test('rejects a download with an error status', async () => {
  FileSystem.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 404 }) });

  await expect(fileService.downloadFile('https://example.com/a', 'a')).rejects.toThrow('404');
});

test('removes the partial file of an interrupted download', async () => {
  FileSystem.downloadFile.mockReturnValue({ promise: Promise.reject(new Error('Timeout')) });

  await expect(fileService.downloadFile('https://example.com/a', 'a')).rejects.toThrow('Timeout');

  expect(FileSystem.unlink).toHaveBeenCalledWith('/App Data/pramble/a');
});

test('rejects an upload part for a missing file', async () => {
  FileSystem.exists.mockResolvedValue(false);

  await expect(fileService.createUploadPart('a', 'image/jpeg')).rejects.toThrow('does not exist');
});
