import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaceNameQuery } from '../../api/places';
import { useRouteOrSummary } from '../../api/routes';
import type { SearchOriginResult } from '../../hooks/useSearchOrigin';
import { getFloatingStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { spacing, touchTarget } from '../../styles/tokens';
import type { Coordinate } from '../../utils/geometry';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FadeIn } from '../common/FadeIn';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Stack';
import { PinMap } from '../map/PinMap';
import { useRouteTrack } from '../routes/useRouteTrack';
import { ModeButton } from './ModeButton';
import { NO_ROUTES_MESSAGE, SearchNotices } from './SearchNotices';
import { SelectedRouteTile } from './SelectedRouteTile';
import { useDiscoverMap } from './useDiscoverMap';
import type { DiscoverSearch } from './useDiscoverSearch';

interface DiscoverMapProps {
  search: DiscoverSearch;
  searchOrigin: SearchOriginResult;
  origin: Coordinate;
  /** The height of the search field and chips that float over the map. */
  topInset: number;
  onShowList(): void;
}

export function DiscoverMap(props: DiscoverMapProps): ReactElement {
  const { search, searchOrigin, origin, topInset } = props;
  const styles = useStyles();
  const map = useDiscoverMap(origin, search);
  const [pressedId, setPressedId] = useState<string | null>(null);
  const selectedId = map.pins.find(pin => pin.id === pressedId && pin.count === 1)?.id ?? null;
  const selection = useRouteOrSummary(selectedId ?? undefined);
  const selectedTrack = useRouteTrack(selection.data);
  const hasNoMatch = search.query.isSuccess && search.routes.length === 0 && map.pins.length === 0;
  const clearAction = { label: 'Clear filters', onPress: search.clearCriteria };

  async function showDevicePosition() {
    if (await searchOrigin.followDevice()) {
      map.resetCamera();
    }
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <PinMap
        pins={map.pins}
        selectedId={selectedId}
        selectedTrack={selectedTrack}
        camera={map.camera}
        position={searchOrigin.devicePosition}
        padding={{ top: topInset }}
        onSelect={setPressedId}
        onViewportChange={map.handleViewportChange}
      />
      <Column gap="sm" style={[styles.overlay, { top: topInset }]}>
        <SearchNotices isRadiusExpanded={search.isRadiusExpanded && !map.movedCenter} />
        {hasNoMatch && (
          <Banner
            tone="accent"
            message={NO_ROUTES_MESSAGE}
            action={search.hasCriteria ? clearAction : undefined}
          />
        )}
        {map.movedCenter && (
          <FadeIn style={styles.searchArea}>
            <SearchAreaButton center={map.movedCenter} onChoose={searchOrigin.choosePlace} />
          </FadeIn>
        )}
      </Column>
      <Column gap="md" style={[styles.overlay, styles.bottomOverlay]}>
        <View style={styles.controls}>
          <ModeButton targetMode="list" onPress={props.onShowList} />
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            color="accent"
            label="Show my location"
            onPress={showDevicePosition}
            style={styles.locateButton}
          />
        </View>
        {selectedId !== null && (
          <FadeIn>
            <SelectedRouteTile query={selection} />
          </FadeIn>
        )}
      </Column>
    </View>
  );
}

interface SearchAreaButtonProps {
  center: Coordinate;
  onChoose: SearchOriginResult['choosePlace'];
}

function SearchAreaButton({ center, onChoose }: SearchAreaButtonProps): ReactElement {
  const styles = useStyles();
  const label = usePlaceNameQuery(center).data?.areaName ?? 'Map area';
  return (
    <Button
      variant="link"
      icon="magnify"
      label="Search this area"
      onPress={() => onChoose({ label, ...center })}
      style={styles.searchAreaButton}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  // Leaves the map's attribution visible.
  bottomOverlay: { bottom: spacing.xl },
  controls: { minHeight: touchTarget.standard, pointerEvents: 'box-none' },
  locateButton: { position: 'absolute', right: 0, bottom: 0 },
  searchArea: { alignSelf: 'center' },
  searchAreaButton: getFloatingStyle(colors),
}));
