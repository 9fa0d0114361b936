import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Banner } from './Banner';

interface RetryBannerProps {
  error: unknown;
  onRetry(): void;
}

/** The error state of one part of a screen. ErrorView is that of a whole screen. */
export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactElement {
  return <Banner message={getErrorMessage(error)} action={{ label: 'Retry', onPress: onRetry }} />;
}
