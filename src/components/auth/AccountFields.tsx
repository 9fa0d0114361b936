import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { FormTextField, type FormFieldProps } from '../common/forms/FormTextField';
import type { TextFieldProps } from '../common/forms/TextField';
import { PASSWORD_HINT } from './accountSchemas';

type AccountFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Partial<Pick<TextFieldProps, 'label' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing'>>;

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      label="Display name"
      hint="Other parents will see this."
      autoComplete="name"
      autoCapitalize="words"
      characterLimit={limits.displayName.maxLength}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      label="New password"
      hint={PASSWORD_HINT}
      isPassword
      autoComplete="new-password"
      {...props}
    />
  );
}

export function EmailCodeField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      label={`${limits.emailCode.length}-digit code`}
      hint={`It works once, for ${limits.emailCode.lifetimeMinutes} minutes.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
