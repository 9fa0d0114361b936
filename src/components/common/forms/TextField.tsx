import { useContext, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FocusedFieldContext } from '../../../context/FocusedFieldContext';
import { getInputStyle } from '../../../styles/surfaces';
import { createStylesHook, useTheme } from '../../../styles/theme';
import { spacing, typography } from '../../../styles/tokens';
import { countCharacters } from '../../../utils/validation';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept and marked, never cut. */
  characterLimit?: number;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  isPassword = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const setFocusedField = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <Text variant="smallStrong">{label}</Text>
        </Column>
        {characterLimit !== undefined && (
          <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'textMuted'}>
            {characterCount}/{characterLimit}
          </Text>
        )}
      </Row>
      <Row style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          // The default blurs first, which closes and reopens the keyboard.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            setFocusedField(event.currentTarget);
          }}
          onBlur={event => {
            setIsFocused(false);
            setFocusedField(null);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  box: getInputStyle(colors),
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  // A phone grows the field with its text, which must still fit above the keyboard.
  multilineInput: { minHeight: 104, maxHeight: 156, textAlignVertical: 'top' },
}));
