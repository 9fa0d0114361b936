import Joi from 'joi';
import type { ReactElement } from 'react';
import { NewPasswordField } from '../../components/auth/AccountFields';
import { newPasswordSchema } from '../../components/auth/accountSchemas';
import { FormTextField } from '../../components/common/forms/FormTextField';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { ScrollScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useApi, useCurrentUser } from '../../context/UserScopeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/parameters';

// The server decides whether the current password is needed: just after a code sign-in it is not.
const passwordSchema = Joi.object<{ currentPassword: string; newPassword: string }>({
  currentPassword: Joi.string().allow(''),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const api = useApi();
  const { session } = useRuntime();
  const { hasPassword } = useCurrentUser();
  const showToast = useToast();
  const { control, setFocus, submission } = useValidatedForm({
    schema: passwordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await session.updateUser(await api.put('/me/password', { body }));
      showToast('Password saved.');
      navigation.goBack();
    },
  });
  return (
    <ScrollScreen
      title="Password"
      kind="modal"
      footer={<SubmitButton label="Save password" submission={submission} />}
    >
      <Text color="textMuted">Saving a new password signs you out on any other phone.</Text>
      {hasPassword && (
        <FormTextField
          control={control}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign out, then sign in with an emailed code."
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <NewPasswordField
        control={control}
        name="newPassword"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </ScrollScreen>
  );
}
