import Joi from 'joi';
import type { ReactElement } from 'react';
import { NewPasswordField } from '../../components/auth/AccountFields';
import { newPasswordSchema } from '../../components/auth/accountSchemas';
import { Button } from '../../components/common/Button';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { ScrollScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useApi } from '../../context/UserScopeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const passwordSchema = Joi.object<{ newPassword: string }>({ newPassword: newPasswordSchema });

/** Offered straight after a code sign-in, when the server needs no current password. */
export function NewPasswordScreen(): ReactElement {
  const api = useApi();
  const { session } = useRuntime();
  const closeOffer = () => session.store.setState({ isPasswordOfferPending: false });
  const { control, submission } = useValidatedForm({
    schema: passwordSchema,
    defaultValues: { newPassword: '' },
    async onSubmit(body) {
      await session.updateUser(await api.put('/me/password', { body }));
      closeOffer();
    },
  });
  return (
    <ScrollScreen
      title="You’re in"
      kind="tab"
      footer={
        <>
          <SubmitButton label="Save password" submission={submission} />
          <Button label="Not now" variant="link" onPress={closeOffer} />
        </>
      }
    >
      <Text color="textMuted">
        Choose a password for next time, or carry on signing in with emailed codes.
      </Text>
      <NewPasswordField
        control={control}
        name="newPassword"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </ScrollScreen>
  );
}
