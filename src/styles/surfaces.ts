import type { ViewStyle } from 'react-native';
import type { Palette } from './palettes';
import { radius } from './tokens';

/** A bordered card. */
export function getPanelStyle(colors: Palette): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  };
}

/** The outline of a form control. */
export function getInputStyle(colors: Palette): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    borderRadius: radius.input,
  };
}

/** A surface that floats over a map or a photo. */
export function getFloatingStyle(colors: Palette): ViewStyle {
  return { backgroundColor: colors.raised, boxShadow: `0 2px 10px ${colors.shadow}` };
}
