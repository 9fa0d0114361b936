import Joi from 'joi';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { EmailField } from '../../components/auth/AccountFields';
import { emailSchema } from '../../components/auth/accountSchemas';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/forms/FormTextField';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { ScrollScreen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/parameters';

const signInSchema = Joi.object<Schemas['LogInRequest']>({
  email: emailSchema,
  password: Joi.string().messages({ '*': 'Enter your password.' }),
});

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { publicApi, session } = useRuntime();
  const { control, getValues, setFocus, submission } = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: async body => session.start(await publicApi.post('/auth/login', { body })),
  });

  function openCodeRequest(isPasswordForgotten: boolean) {
    navigation.navigate('RequestCode', { email: getValues('email'), isPasswordForgotten });
  }

  return (
    <ScrollScreen title="Sign in" footer={<SubmitButton label="Sign in" submission={submission} />}>
      <Text color="textMuted">Welcome back. Your walks are waiting.</Text>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <Column>
        <Button
          label="Forgotten your password?"
          variant="link"
          onPress={() => openCodeRequest(true)}
        />
        <Button
          label="Email me a code instead"
          variant="link"
          onPress={() => openCodeRequest(false)}
        />
      </Column>
    </ScrollScreen>
  );
}
