import { useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlaceNameQuery } from '../../api/places';
import { useKnownOrigin } from '../../hooks/useSearchOrigin';
import type { LabelledCoordinate } from '../../runtime/searchOrigin';
import type { MapIconName } from '../../styles/map/mapAssets';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { Coordinate } from '../../utils/geometry';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PointMap } from '../map/PointMap';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

interface PlacePickerProps {
  title: string;
  icon?: MapIconName;
  initialValue: LabelledCoordinate | null;
  onConfirm(place: LabelledCoordinate): void;
  onClose(): void;
}

/** A full-screen map with a search field. A tapped point is named when the server can be reached. */
export function PlacePicker(props: PlacePickerProps): ReactElement {
  const { title, icon, initialValue, onConfirm, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const origin = useKnownOrigin();
  const [point, setPoint] = useState<(Coordinate & { label?: string }) | null>(initialValue);
  const search = usePlaceSearch(setPoint);
  const nameQuery = usePlaceNameQuery(point?.label ? null : point);
  const label = point?.label ?? nameQuery.data?.label ?? 'Pin on the map';

  function pickPoint({ lat, lng }: Coordinate) {
    Keyboard.dismiss();
    setPoint({ lat, lng });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Column gap="xs" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <Row gap="xs" style={styles.titleRow}>
          <IconButton icon="close" label="Cancel" onPress={onClose} />
          <Text variant="heading" role="heading" numberOfLines={1} style={styles.flexible}>
            {title}
          </Text>
        </Row>
        <SearchField placeholder="Address or postcode" {...search.fieldProps} />
      </Column>
      <View style={styles.flexible}>
        <PointMap point={point} icon={icon} initialCenter={origin} onPick={pickPoint} />
        {search.isActive && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.results}
            contentContainerStyle={styles.resultsContent}
          >
            <PlaceResults search={search} />
          </ScrollView>
        )}
      </View>
      {!search.isActive && (
        <Column
          gap="md"
          style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
        >
          <Column aria-live="polite">
            <Text variant="bodyStrong" numberOfLines={2}>
              {point ? label : 'Search, or tap the map'}
            </Text>
            <Text variant="small" color="textMuted">
              {point ? 'Tap the map to move the pin.' : 'Zoom in to place the pin exactly.'}
            </Text>
          </Column>
          <Button
            label="Use this spot"
            isDisabled={!point}
            onPress={() => point && onConfirm({ label, lat: point.lat, lng: point.lng })}
          />
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  flexible: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  titleRow: { marginLeft: -spacing.sm },
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  resultsContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
