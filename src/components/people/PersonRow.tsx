import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, touchTarget } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const AVATAR_SIZE = 42;

interface PersonRowProps {
  person: { id: string; displayName: string; avatarUrl: string | null };
  description?: string;
  /** A control or a label at the end of the row. */
  accessory?: ReactNode;
  /** False for a person whose profile cannot be opened, such as a blocked user. */
  opensProfile?: boolean;
}

export function PersonRow({
  person,
  description,
  accessory,
  opensProfile = true,
}: PersonRowProps): ReactElement {
  const navigation = useNavigation();
  const content = (
    <>
      <Avatar displayName={person.displayName} avatarUrl={person.avatarUrl} size={AVATAR_SIZE} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {person.displayName}
        </Text>
        {description ? (
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {description}
          </Text>
        ) : null}
      </Column>
    </>
  );
  return (
    <Row>
      {opensProfile ? (
        <Touchable
          role="link"
          accessibilityHint="Opens their profile"
          onPress={() => navigation.navigate('User', { userId: person.id })}
          style={styles.person}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.person}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

/** The blocks of one row, for use inside a `Skeleton`. */
export function PersonSkeletonBlocks(): ReactElement {
  return (
    <Row gap="md">
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={AVATAR_SIZE / 2} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="45%" height={14} />
        <SkeletonBlock width="30%" height={12} />
      </Column>
    </Row>
  );
}

export function PeopleSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton repeatCount={rowCount}>
      <PersonSkeletonBlocks />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.standard,
  },
});
