import { Linking, Platform } from 'react-native';
import type { Coordinate } from '../../utils/geometry';
import type { LinkService } from '../sharing';

function buildDirectionsUrl({ lat, lng }: Coordinate, label: string): string {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}&q=${encodeURIComponent(label)}`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  return `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
}

export const linkService: LinkService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openDirections: (destination, label) => Linking.openURL(buildDirectionsUrl(destination, label)),
};
