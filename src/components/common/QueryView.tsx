import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { isNotFoundError } from '../../api/errors';
import { ErrorView } from './ErrorView';
import { MessageView } from './MessageView';
import { ScrollScreen } from './Screen';

export interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  /** The header's title until the data is there. */
  title: string;
  skeleton: ReactNode;
  /** For example "This route is no longer available." */
  removedMessage: string;
  /** Renders the whole screen. */
  children(data: Data): ReactElement;
}

/** A detail screen's loading, error and removed states. Cached data outranks a network error. */
export function QueryView<Data>({
  query,
  title,
  skeleton,
  removedMessage,
  children,
}: QueryViewProps<Data>): ReactElement {
  const navigation = useNavigation();
  if (isNotFoundError(query.error)) {
    return (
      <ScrollScreen title={title}>
        <MessageView
          icon="sign-direction-remove"
          message={removedMessage}
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScrollScreen title={title}>
      {query.error ? <ErrorView error={query.error} onRetry={query.refetch} /> : skeleton}
    </ScrollScreen>
  );
}
