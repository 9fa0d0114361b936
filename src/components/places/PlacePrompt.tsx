import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { spacing } from '../../styles/tokens';
import { ListRow } from '../common/ListRow';
import { MessageView } from '../common/MessageView';
import { Panel } from '../common/Panel';
import { SearchField } from '../common/SearchField';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

interface PlacePromptProps {
  /** Opens the keyboard at once, and leaves out the illustration that it would cover. */
  isCompact?: boolean;
  /** Called once a place is chosen or the device is followed. */
  onDone?(): void;
}

/** Sets the search origin. The field is at the top, so that results stay above the keyboard. */
export function PlacePrompt({ isCompact = false, onDone }: PlacePromptProps): ReactElement {
  const { choosePlace, followDevice } = useSearchOrigin();
  const search = usePlaceSearch(place => {
    choosePlace(place);
    onDone?.();
  });

  async function handleFollowDevice() {
    if (await followDevice()) {
      onDone?.();
    }
  }

  const followAction = {
    label: 'Use my location',
    icon: 'crosshairs-gps',
    onPress: handleFollowDevice,
  } as const;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <SearchField placeholder="Town or postcode" autoFocus={isCompact} {...search.fieldProps} />
      {search.isActive && <PlaceResults search={search} />}
      {!search.isActive && isCompact && (
        <Panel isFlush>
          <ListRow {...followAction} />
        </Panel>
      )}
      {!search.isActive && !isCompact && (
        <MessageView
          icon="map-marker-radius-outline"
          title="Where shall we look?"
          message="Enter a town or postcode to see what’s nearby."
          action={followAction}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
