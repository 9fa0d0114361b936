import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Profile } from '../../api/people';
import { spacing } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { FollowButton } from './FollowButton';
import { FollowCounts } from './FollowCounts';

const AVATAR_SIZE = 84;

interface ProfileHeaderProps {
  profile: Profile;
  isOwnProfile: boolean;
}

export function ProfileHeader({ profile, isOwnProfile }: ProfileHeaderProps): ReactElement {
  const { displayName, avatarUrl, bio, isFollower } = profile;
  return (
    <Column gap="lg" style={styles.header}>
      <Row gap="lg">
        <Avatar displayName={displayName} avatarUrl={avatarUrl} size={AVATAR_SIZE} />
        <Column gap="xs" isFlexible>
          <Text variant="heading" role="heading">
            {displayName}
          </Text>
          <FollowCounts profile={profile} />
        </Column>
      </Row>
      {bio !== '' && <Text>{bio}</Text>}
      {!isOwnProfile && (
        <Row gap="md" isWrapping>
          <FollowButton person={profile} style={styles.followButton} />
          {isFollower && <Badge label="Follows you" icon="account-check-outline" />}
        </Row>
      )}
      <Text variant="subheading" role="heading" style={styles.postsHeading}>
        Posts
      </Text>
    </Column>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={AVATAR_SIZE / 2} />
        <Column gap="md" isFlexible>
          <SkeletonBlock width="70%" height={22} />
          <SkeletonBlock width="50%" />
        </Column>
      </Row>
      <SkeletonBlock />
      <SkeletonBlock height={52} borderRadius={26} />
      <SkeletonBlock height={280} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  followButton: { flexGrow: 1 },
  postsHeading: { marginTop: spacing.sm },
});
