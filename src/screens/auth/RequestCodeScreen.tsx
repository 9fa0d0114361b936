import Joi from 'joi';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { EmailField } from '../../components/auth/AccountFields';
import { emailSchema } from '../../components/auth/accountSchemas';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { ScrollScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/parameters';

const codeRequestSchema = Joi.object<Schemas['CodeRequest']>({ email: emailSchema });

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactElement {
  const { email = '', isPasswordForgotten = false } = route.params;
  const { publicApi } = useRuntime();
  const { control, submission } = useValidatedForm({
    schema: codeRequestSchema,
    defaultValues: { email },
    async onSubmit(body) {
      await publicApi.post('/auth/code/request', { body });
      navigation.navigate('EnterCode', { email: body.email, isPasswordForgotten });
    },
  });
  return (
    <ScrollScreen
      title={isPasswordForgotten ? 'Reset password' : 'Email me a code'}
      footer={<SubmitButton label="Send code" submission={submission} />}
    >
      <Text color="textMuted">
        {isPasswordForgotten
          ? 'We’ll email you a code to sign in with, then you can choose a new password.'
          : 'No password needed. We’ll email you a code to sign in or create an account.'}
      </Text>
      <EmailField
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </ScrollScreen>
  );
}
