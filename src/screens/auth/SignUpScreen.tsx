import Joi from 'joi';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import {
  DisplayNameField,
  EmailField,
  NewPasswordField,
} from '../../components/auth/AccountFields';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '../../components/auth/accountSchemas';
import { PolicyLinks } from '../../components/auth/PolicyLinks';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { ScrollScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const signUpSchema = Joi.object<Schemas['SignUpRequest']>({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen(): ReactElement {
  const { publicApi, session } = useRuntime();
  const { control, setFocus, submission } = useValidatedForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: async body => session.start(await publicApi.post('/auth/signup', { body })),
  });
  return (
    <ScrollScreen
      title="Create account"
      footer={<SubmitButton label="Create account" submission={submission} />}
    >
      <Text color="textMuted">It’s free, and your walks stay private until you share them.</Text>
      <DisplayNameField
        control={control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <PolicyLinks />
    </ScrollScreen>
  );
}
