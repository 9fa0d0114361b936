import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/palettes';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

interface WaypointRowProps {
  icon: IconName;
  color: ColorName;
  label: string;
  position: string;
}

export function WaypointRow({ icon, color, label, position }: WaypointRowProps): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon name={icon} color={color} />
      <Row isFlexible isWrapping style={styles.text}>
        <Text variant="smallStrong">{label}</Text>
        <Text variant="small" color="textMuted">
          {position}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { justifyContent: 'space-between', rowGap: 0 },
});
