import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { shareService } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));

const FILE = { name: 'Park loop.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };

test('shares a link without treating cancellation as an error', async () => {
  const link = { title: 'Walk', message: 'Join us', url: 'pramble://events/1' };

  await shareService.shareLink(link);

  expect(Share.open).toHaveBeenLastCalledWith({ ...link, subject: 'Walk', failOnCancel: false });
});

test('shares a file from the cache directory', async () => {
  await shareService.shareTextFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/Park%20loop.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});

test('replaces reserved characters in a file name', async () => {
  await shareService.shareTextFile({ ...FILE, name: '1/2 way?.gpx' });

  expect(writeFile).toHaveBeenLastCalledWith('/cache/exports/1-2 way-.gpx', '<gpx/>', 'utf8');
});
