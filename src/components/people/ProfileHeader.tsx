import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Profile } from '../../api/people';
import { radius, spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { FollowButton } from './FollowButton';
import { FollowCounts } from './FollowCounts';
import { PROFILE_AVATAR_SIZE, ProfileIdentity } from './ProfileIdentity';

interface ProfileHeaderProps {
  profile: Profile;
  isOwnProfile: boolean;
}

export function ProfileHeader({ profile, isOwnProfile }: ProfileHeaderProps): ReactElement {
  return (
    <Column gap="lg" style={styles.header}>
      <ProfileIdentity person={profile}>
        <FollowCounts userId={profile.id} />
      </ProfileIdentity>
      {!isOwnProfile && (
        <Row gap="md" isWrapping>
          <FollowButton person={profile} style={styles.followButton} />
          {profile.isFollower && <Badge label="Follows you" icon="account-check-outline" />}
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
        <SkeletonBlock
          width={PROFILE_AVATAR_SIZE}
          height={PROFILE_AVATAR_SIZE}
          borderRadius={radius.pill}
        />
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
