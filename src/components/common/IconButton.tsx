import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/palettes';
import { getFloatingStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { radius, touchTarget } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** An element takes the place of the plain icon. */
  icon: IconName | ReactElement;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** "floating" is for use over a map or a photo. */
  variant?: 'plain' | 'floating' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {typeof icon === 'string' ? <Icon name={icon} size={24} color={color} /> : icon}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: touchTarget.standard,
    height: touchTarget.standard,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  floating: getFloatingStyle(colors),
  primary: { backgroundColor: colors.primary },
}));
