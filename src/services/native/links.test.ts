import { Linking, Platform } from 'react-native';
import { linkService } from './links';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=51.5,-3&q=Gate%20(A%26B)'],
  ['android', 'geo:51.5,-3?q=51.5,-3(Gate%20A%26B)'],
])('opens directions in the maps app of %s', async (platform, expectedUrl) => {
  Platform.OS = platform;

  await linkService.openDirections({ lat: 51.5, lng: -3 }, 'Gate (A&B)');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('reports an incoming URL', () => {
  const listener = jest.fn();
  linkService.onUrl(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'pramble://events/1' });

  expect(listener).toHaveBeenCalledWith('pramble://events/1');
});
