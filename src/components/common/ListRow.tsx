import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces the chevron that a pressable row has. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  label,
  description,
  icon,
  isDestructive = false,
  onPress,
  accessory = onPress && <Icon name="chevron-right" size={22} color="textMuted" />,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} />}
      <Column isFlexible>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description ? (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
      {accessory}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
