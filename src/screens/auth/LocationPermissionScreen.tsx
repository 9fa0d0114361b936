import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Illustration } from '../../components/common/Illustration';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { ScrollScreen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';

export function LocationPermissionScreen(): ReactElement {
  const { permissions, crashReporter } = useServices();
  const { onboardingStore } = useUserScope();
  const closePrompt = () => onboardingStore.setState({ isLocationPromptAnswered: true });

  async function allowLocation() {
    await permissions.requestForegroundLocation().catch(crashReporter.reportError);
    closePrompt();
  }

  return (
    <ScrollScreen
      title=""
      kind="tab"
      footer={
        <>
          <Button label="Allow location" icon="crosshairs-gps" onPress={allowLocation} />
          <Button label="Not now" variant="link" onPress={closePrompt} />
        </>
      }
    >
      <Column gap="xl" style={styles.content}>
        <Illustration icon="map-marker" />
        <Text variant="title" role="heading" isCentered>
          Find walks near you
        </Text>
        <Panel isFlush>
          <ListRow
            icon="compass-outline"
            label="See what’s close by"
            description="Routes and meet-ups, nearest first."
          />
          <ListRow
            icon="record-circle-outline"
            label="Record your walks"
            description="Distance, time and pace as you go."
          />
          <ListRow
            icon="shield-home-outline"
            label="Keep your home private"
            description="Others never see where your walks start or end, unless you say so."
          />
        </Panel>
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
