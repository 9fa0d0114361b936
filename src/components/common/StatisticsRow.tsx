import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

interface StatisticsRowProps {
  statistics: readonly { label: string; value: string }[];
}

export function StatisticsRow({ statistics }: StatisticsRowProps): ReactElement {
  return (
    <Row isWrapping gap="md">
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.statistic}
        >
          <Text variant="figure">{value}</Text>
          <Text variant="small" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1 } });
