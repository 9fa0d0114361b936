import type { ReactElement } from 'react';
import { getErrorMessage, isNetworkError } from '../../../api/errors';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Submission } from '../../../hooks/useValidatedForm';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  submission: Submission;
}

/** A form's busy button, under the reason why the last attempt failed. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps): ReactElement {
  const { error, isSubmitting, submitForm } = submission;
  const isRetryable = isNetworkError(error);
  const errorMessage = error === null ? undefined : getErrorMessage(error);
  useAnnouncement(errorMessage);
  return (
    <>
      {errorMessage !== undefined && (
        <Banner
          tone={isRetryable ? 'warning' : 'danger'}
          message={errorMessage}
          action={isRetryable ? { label: 'Retry', onPress: submitForm } : undefined}
        />
      )}
      <Button {...buttonProps} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
