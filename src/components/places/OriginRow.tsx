import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { OriginButton } from './OriginButton';

/** A phrase that the search origin's name completes, such as "Posts around". */
export function OriginRow({ label }: { label: string }): ReactElement {
  return (
    <Row isWrapping style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <OriginButton />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0, marginBottom: spacing.xs } });
