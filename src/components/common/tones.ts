import type { ColorName } from '../../styles/palettes';

export type Tone = 'accent' | 'solid' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { fill: ColorName; content: ColorName }> = {
  accent: { fill: 'accentSurface', content: 'accent' },
  solid: { fill: 'accent', content: 'onAccent' },
  warning: { fill: 'warningSurface', content: 'warning' },
  danger: { fill: 'dangerSurface', content: 'danger' },
  neutral: { fill: 'skeleton', content: 'textMuted' },
};
