import Joi from 'joi';
import { useRef, type ReactElement, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { useCreateCommentMutation } from '../../api/comments';
import { getErrorMessage } from '../../api/errors';
import { limits } from '../../api/generated/limits';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { getInputStyle } from '../../styles/surfaces';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radius, spacing, touchTarget, typography } from '../../styles/tokens';
import { createId } from '../../utils/createId';
import { countCharacters, createTextSchema } from '../../utils/validation';
import { FieldMessage } from '../common/forms/FieldMessage';
import { IconButton } from '../common/IconButton';
import { useDiscardGuard } from '../common/overlays/useDiscardGuard';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

const { maxLength } = limits.commentText;
const COUNTER_THRESHOLD = maxLength - 60;

const commentSchema = Joi.object<{ text: string }>({ text: createTextSchema({ maxLength }) });

interface CommentComposerProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent(): void;
}

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { mutateAsync: createComment } = useCreateCommentMutation(postId);
  const unconfirmedCommentRef = useRef<{ id: string; text: string } | null>(null);
  const form = useValidatedForm({
    schema: commentSchema,
    defaultValues: { text: '' },
    onSubmit: sendComment,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { submitForm, isSubmitting, error } = form.submission;
  const characterCount = countCharacters(field.value);
  useDiscardGuard(characterCount > 0);

  async function sendComment({ text }: { text: string }) {
    // A retry keeps its ID, so a lost response cannot post the comment twice.
    if (unconfirmedCommentRef.current?.text !== text) {
      unconfirmedCommentRef.current = { id: createId(), text };
    }
    await createComment(unconfirmedCommentRef.current);
    unconfirmedCommentRef.current = null;
    // Whatever was typed while the request ran is kept.
    form.setValue('text', form.getValues('text').replace(text, '').trimStart());
    onSent();
  }

  return (
    <>
      <FieldMessage error={fieldState.error?.message ?? (error ? getErrorMessage(error) : '')} />
      <Row style={styles.row}>
        <TextInput
          ref={inputRef}
          aria-label="Add a comment"
          placeholder="Add a comment"
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          multiline
          value={field.value}
          onChangeText={field.onChange}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label="Send comment"
          variant="primary"
          isDisabled={characterCount === 0 || isSubmitting}
          onPress={submitForm}
        />
      </Row>
      {characterCount >= COUNTER_THRESHOLD && (
        <Text variant="caption" color={characterCount > maxLength ? 'danger' : 'textMuted'}>
          {characterCount}/{maxLength}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { alignItems: 'flex-end' },
  input: {
    ...getInputStyle(colors),
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.standard,
    maxHeight: 112,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radius.sheet,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
