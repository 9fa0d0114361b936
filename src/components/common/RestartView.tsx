import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageView } from './MessageView';
import { ScrollScreen } from './Screen';

export function RestartView({ onRestart }: { onRestart(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollScreen scrollProps={{ style: { marginTop: insets.top } }}>
      <MessageView
        icon="baby-carriage"
        title="We hit a bump"
        message="Something went wrong. Any walk you’re recording or haven’t uploaded is safe."
        action={{ label: 'Restart Pramble', icon: 'refresh', onPress: onRestart }}
      />
    </ScrollScreen>
  );
}
