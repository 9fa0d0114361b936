import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const touchTarget = { standard: 44, recording: 60 } as const;

// The file name equals the PostScript name, so both platforms resolve it without a fontWeight.
const headingFontFamily = 'Comfortaa-Bold';

export const typography = {
  display: { fontFamily: headingFontFamily, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: headingFontFamily, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: headingFontFamily, fontSize: 22, lineHeight: 29 },
  subheading: { fontFamily: headingFontFamily, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: headingFontFamily, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  figureLarge: { fontSize: 30, lineHeight: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  figureHero: { fontSize: 60, lineHeight: 68, fontWeight: '700', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

// Text that is large already grows less, so that it still fits a small phone at 200% font scale.
export const MAX_SCALED_FONT_SIZE = 40;
export const MAX_FONT_SCALE = 2;
