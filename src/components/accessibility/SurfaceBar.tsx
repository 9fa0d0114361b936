import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

type Surface = Schemas['AccessibilityReport']['surfaces'][number];

const SURFACE_STYLES: Record<Surface['kind'], { label: string; color: ColorName }> = {
  paved: { label: 'Paved', color: 'accent' },
  gravel: { label: 'Gravel', color: 'gravel' },
  grass: { label: 'Grass', color: 'grass' },
  earth: { label: 'Earth', color: 'earth' },
  unknown: { label: 'Unknown', color: 'controlBorder' },
};

function formatShare(fraction: number): string {
  return fraction < 0.01 ? '<1%' : `${Math.round(fraction * 100)}%`;
}

/** Each surface's share of the checked length. */
export function SurfaceBar({ surfaces }: { surfaces: Surface[] }): ReactElement {
  const { colors } = useTheme();
  const totalM = surfaces.reduce((sum, { lengthM }) => sum + lengthM, 0);
  const parts = surfaces.map(({ kind, lengthM }) => ({
    label: SURFACE_STYLES[kind].label,
    backgroundColor: colors[SURFACE_STYLES[kind].color],
    fraction: lengthM / totalM,
  }));
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ label, backgroundColor, fraction }) => (
          <View key={label} style={{ flexGrow: fraction, backgroundColor }} />
        ))}
      </View>
      <Row isWrapping style={styles.legend}>
        {parts.map(({ label, backgroundColor, fraction }) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="small">{`${label} ${formatShare(fraction)}`}</Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
