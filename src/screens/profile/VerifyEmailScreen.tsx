import Joi from 'joi';
import type { ReactElement } from 'react';
import { EmailCodeField } from '../../components/auth/AccountFields';
import { emailCodeSchema } from '../../components/auth/accountSchemas';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { ScrollScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useApi, useCurrentUser } from '../../context/UserScopeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/parameters';

const verificationSchema = Joi.object<{ code: string }>({ code: emailCodeSchema });

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>): ReactElement {
  const api = useApi();
  const { session } = useRuntime();
  const { email } = useCurrentUser();
  const showToast = useToast();
  const { control, submission } = useValidatedForm({
    schema: verificationSchema,
    defaultValues: { code: '' },
    async onSubmit(body) {
      await session.updateUser(await api.post('/me/email/verify', { body }));
      showToast('Email confirmed.');
      navigation.goBack();
    },
  });
  return (
    <ScrollScreen
      title="Confirm email"
      kind="modal"
      footer={<SubmitButton label="Confirm email" submission={submission} />}
    >
      <Text color="textMuted">
        We sent a code to <Text variant="bodyStrong">{email}</Text> when you joined. If that was a
        while ago, send a new one.
      </Text>
      <EmailCodeField control={control} name="code" onSubmitEditing={submission.submitForm} />
      <ResendCodeButton requestCode={() => api.post('/me/email/request')} />
    </ScrollScreen>
  );
}
