import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useToast } from '../../context/ToastContext';
import { Button } from '../common/Button';

export function ResendCodeButton({
  requestCode,
}: {
  requestCode(): Promise<unknown>;
}): ReactElement {
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);

  async function resendCode() {
    setIsSending(true);
    try {
      await requestCode();
      showToast('A new code is on its way.');
    } catch (error) {
      showToast(getErrorMessage(error));
    }
    setIsSending(false);
  }

  return <Button label="Send a new code" variant="link" isBusy={isSending} onPress={resendCode} />;
}
