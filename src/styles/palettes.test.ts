import { hex as getContrastRatio } from 'wcag-contrast';
import { palettes } from './palettes';

const pageColors = ['background', 'surface', 'raised'];
const textPairs = [
  ...['text', 'textMuted', 'accent', 'warning', 'danger'].flatMap(text =>
    pageColors.map(fill => [text, fill]),
  ),
  ['onPrimary', 'primary'],
  ...['avatarMint', 'avatarYellow', 'avatarPeach', 'avatarBlue'].map(fill => ['onPrimary', fill]),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
  ['accent', 'accentSurface'],
  ['warning', 'warningSurface'],
  ['danger', 'dangerSurface'],
  ['textMuted', 'skeleton'],
];

describe.each(Object.entries(palettes))('%s palette', (_name, colors) => {
  it.each(textPairs)('gives %s text on %s a contrast of 4.5', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['controlBorder', 'star'])('gives %s a contrast of 3 on the background', graphic => {
    expect(getContrastRatio(colors[graphic], colors.background)).toBeGreaterThanOrEqual(3);
  });
});
