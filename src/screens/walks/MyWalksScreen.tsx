import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { MessageView } from '../../components/common/MessageView';
import { PagedList } from '../../components/common/PagedList';
import { Panel } from '../../components/common/Panel';
import { Screen } from '../../components/common/Screen';
import { StatisticsRow } from '../../components/common/StatisticsRow';
import { WalkRow, WalkRowSkeleton } from '../../components/walks/WalkRow';
import { useUnits } from '../../context/UserScopeContext';
import { GpxError } from '../../gpx/readGpx';
import { useGpxImport } from '../../hooks/walks/useGpxImport';
import { useMyWalks } from '../../hooks/walks/useMyWalks';
import type { ScreenProps } from '../../navigation/parameters';
import { spacing } from '../../styles/tokens';
import { formatDistanceWithUnit, formatDuration } from '../../utils/formatMeasurements';

export function MyWalksScreen({ navigation }: ScreenProps<'MyWalks'>): ReactElement {
  const { query, walks, totals } = useMyWalks();
  const gpxImport = useGpxImport();
  const openWalk = (walkId: string) => navigation.navigate('Walk', { walkId });
  const openRecord = () => navigation.popTo('Tabs', { screen: 'Record' });
  const importWalk = () =>
    gpxImport.mutate(undefined, { onSuccess: walkId => walkId && openWalk(walkId) });
  const importError = gpxImport.error;

  return (
    <Screen
      title="My walks"
      accessory={
        <Button
          label="Import"
          accessibleName="Import GPX"
          variant="link"
          isBusy={gpxImport.isPending}
          onPress={importWalk}
        />
      }
    >
      {importError && (
        <Banner
          tone="danger"
          message={
            importError instanceof GpxError ? importError.message : getErrorMessage(importError)
          }
          action={{ label: 'Dismiss', onPress: gpxImport.reset }}
          style={styles.banner}
        />
      )}
      <PagedList
        query={query}
        items={walks}
        contentName="walks"
        keyExtractor={walk => walk.id}
        renderItem={({ item }) => <WalkRow walk={item} onPress={() => openWalk(item.id)} />}
        ListHeaderComponent={totals && walks.length > 0 ? <TotalsPanel totals={totals} /> : null}
        skeleton={<WalkRowSkeleton />}
        emptyView={
          <MessageView
            icon="walk"
            title="No walks yet"
            message="Record a walk and it will be kept here, just for you."
            action={{ label: 'Record a walk', onPress: openRecord }}
            secondaryAction={{ label: 'Import a GPX file', onPress: importWalk }}
          />
        }
      />
    </Screen>
  );
}

function TotalsPanel({ totals }: { totals: Schemas['WalkTotals'] }): ReactElement {
  const units = useUnits();
  return (
    <Panel style={styles.totals}>
      <StatisticsRow
        statistics={[
          { label: totals.walkCount === 1 ? 'Walk' : 'Walks', value: String(totals.walkCount) },
          { label: 'Total distance', value: formatDistanceWithUnit(totals.distanceM, units) },
          { label: 'Total time', value: formatDuration(totals.movingSeconds) },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  totals: { marginBottom: spacing.lg },
});
