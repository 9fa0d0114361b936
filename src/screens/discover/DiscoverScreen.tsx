import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { Column } from '../../components/common/Stack';
import { DiscoverList } from '../../components/discover/DiscoverList';
import { DiscoverMap } from '../../components/discover/DiscoverMap';
import { FilterChips } from '../../components/discover/FilterChips';
import { ModeButton } from '../../components/discover/ModeButton';
import { useDiscoverSearch } from '../../components/discover/useDiscoverSearch';
import { OriginButton } from '../../components/places/OriginButton';
import { PlacePrompt } from '../../components/places/PlacePrompt';
import { PlaceSuggestions } from '../../components/places/PlaceSuggestions';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { spacing } from '../../styles/tokens';

export function DiscoverScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const searchOrigin = useSearchOrigin();
  const search = useDiscoverSearch(searchOrigin);
  const [mode, setMode] = useState<'list' | 'map'>('list');
  const [controlsHeight, setControlsHeight] = useState(0);
  const { origin, status } = searchOrigin;
  const showMap = () => setMode('map');
  const isMapShown = mode === 'map' && origin !== null;
  useAndroidBack(isMapShown, () => setMode('list'));

  if (status === 'needsPlace') {
    return (
      <Screen title="Discover" kind="tab">
        <PlacePrompt />
      </Screen>
    );
  }

  return (
    <Screen title={isMapShown ? undefined : 'Discover'} kind="tab" accessory={<OriginButton />}>
      {isMapShown && (
        <DiscoverMap
          search={search}
          searchOrigin={searchOrigin}
          origin={origin}
          topInset={controlsHeight}
          onShowList={() => setMode('list')}
        />
      )}
      <Column
        gap="sm"
        style={styles.controls}
        onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}
      >
        <Column
          gap="sm"
          style={[styles.search, isMapShown && { marginTop: insets.top + spacing.sm }]}
        >
          <SearchField
            placeholder="Route, town or postcode"
            isFloating={isMapShown}
            {...search.fieldProps}
          />
          <PlaceSuggestions
            query={search.fieldProps.value}
            maxCount={2}
            onSelect={search.selectPlace}
          />
        </Column>
        <FilterChips />
      </Column>
      {!isMapShown && <DiscoverList search={search} origin={origin} onShowMap={showMap} />}
      {!isMapShown && search.routes.length > 0 && (
        <View style={styles.modeButton}>
          <ModeButton targetMode="map" onPress={showMap} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm, pointerEvents: 'box-none' },
  search: { marginHorizontal: spacing.lg },
  modeButton: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
});
