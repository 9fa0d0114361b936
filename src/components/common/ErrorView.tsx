import type { ReactElement } from 'react';
import { getErrorMessage, isNetworkError } from '../../api/errors';
import { MessageView } from './MessageView';

interface ErrorViewProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactElement {
  return (
    <MessageView
      icon={isNetworkError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title="That didn’t load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
