import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { Banner } from './Banner';

interface ConnectionBannerProps {
  /** Completes "Showing saved …", for example "routes". */
  contentName: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the server is reachable. */
export function ConnectionBanner({
  contentName,
  style,
}: ConnectionBannerProps): ReactElement | null {
  const status = useConnectionStatus();
  const queryClient = useQueryClient();
  if (status === 'online') {
    return null;
  }
  if (status === 'offline') {
    const message = `You’re offline. Showing saved ${contentName}.`;
    return <Banner icon="cloud-off-outline" message={message} style={style} />;
  }
  return (
    <Banner
      icon="cloud-alert-outline"
      message={`Can’t reach Pramble. Showing saved ${contentName}.`}
      action={{ label: 'Retry', onPress: () => void queryClient.invalidateQueries() }}
      style={style}
    />
  );
}
