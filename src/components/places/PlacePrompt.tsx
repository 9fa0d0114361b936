import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { spacing } from '../../styles/tokens';
import { MessageView } from '../common/MessageView';
import { SearchField } from '../common/SearchField';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

interface PlacePromptProps {
  hasAutoFocus?: boolean;
  /** Called once a place is chosen or the device is followed. */
  onDone?(): void;
}

/** Sets the search origin. The field is at the top, so that results stay above the keyboard. */
export function PlacePrompt({ hasAutoFocus = false, onDone }: PlacePromptProps): ReactElement {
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

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <SearchField placeholder="Town or postcode" autoFocus={hasAutoFocus} {...search.fieldProps} />
      {search.isActive ? (
        <PlaceResults search={search} />
      ) : (
        <MessageView
          icon="map-marker-radius-outline"
          title="Where shall we look?"
          message="Enter a town or postcode to see what’s nearby."
          action={{ label: 'Use my location', icon: 'crosshairs-gps', onPress: handleFollowDevice }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
