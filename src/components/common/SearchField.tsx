import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { getFloatingStyle, getPanelStyle } from '../../styles/surfaces';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radius, spacing, typography } from '../../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  isFloating?: boolean;
}

export function SearchField({ isFloating = false, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <Row style={[styles.field, isFloating && styles.floating]}>
      <Icon name="magnify" size={22} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    ...getPanelStyle(colors),
    borderRadius: radius.pill,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  floating: getFloatingStyle(colors),
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
