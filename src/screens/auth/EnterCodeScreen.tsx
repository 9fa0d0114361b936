import Joi from 'joi';
import { useState, type ReactElement } from 'react';
import { ApiError } from '../../api/errors';
import { DisplayNameField, EmailCodeField } from '../../components/auth/AccountFields';
import { displayNameSchema, emailCodeSchema } from '../../components/auth/accountSchemas';
import { PolicyLinks } from '../../components/auth/PolicyLinks';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { Banner } from '../../components/common/Banner';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { ScrollScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/parameters';

interface CodeValues {
  code: string;
  displayName: string;
}

const signInSchema = Joi.object<CodeValues>({ code: emailCodeSchema, displayName: Joi.any() });
const signUpSchema = signInSchema.keys({ displayName: displayNameSchema });

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactElement {
  const { email, isPasswordForgotten } = route.params;
  const { publicApi, session } = useRuntime();
  // The server reveals that an address is new only after its code has been proved.
  const [isNewAccount, setIsNewAccount] = useState(false);

  async function verifyCode({ code, displayName }: CodeValues) {
    try {
      const body = { email, code, displayName: isNewAccount ? displayName : undefined };
      const authentication = await publicApi.post('/auth/code/verify', { body });
      const offersPassword = isPasswordForgotten || !authentication.user.hasPassword;
      await session.start(authentication, { offersPassword });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'display_name_required')) {
        throw error;
      }
      setIsNewAccount(true);
    }
  }

  const { control, submission } = useValidatedForm({
    schema: isNewAccount ? signUpSchema : signInSchema,
    defaultValues: { code: '', displayName: '' },
    onSubmit: verifyCode,
  });

  return (
    <ScrollScreen
      title="Check your email"
      footer={
        <SubmitButton label={isNewAccount ? 'Create account' : 'Sign in'} submission={submission} />
      }
    >
      <Text color="textMuted">
        We’ve sent a code to <Text variant="bodyStrong">{email}</Text>.
      </Text>
      <EmailCodeField
        control={control}
        name="code"
        autoFocus
        onSubmitEditing={submission.submitForm}
      />
      {isNewAccount && (
        <>
          <Banner tone="accent" message="You’re new here. Welcome! What should we call you?" />
          <DisplayNameField
            control={control}
            name="displayName"
            autoFocus
            onSubmitEditing={submission.submitForm}
          />
          <PolicyLinks />
        </>
      )}
      <ResendCodeButton
        requestCode={() => publicApi.post('/auth/code/request', { body: { email } })}
      />
    </ScrollScreen>
  );
}
