import type { ReactElement } from 'react';
import { useProfileQuery } from '../../api/people';
import { useAuthorPostsQuery } from '../../api/posts';
import { IconButton } from '../../components/common/IconButton';
import { MessageView } from '../../components/common/MessageView';
import { useMenu } from '../../components/common/overlays/useMenu';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ProfileHeader, ProfileSkeleton } from '../../components/people/ProfileHeader';
import { PostList } from '../../components/posts/PostList';
import { useUserScope } from '../../context/UserScopeContext';
import { useSafetyMenuItems } from '../../hooks/useSafety';
import type { ScreenProps } from '../../navigation/parameters';

export function UserScreen({ navigation, route }: ScreenProps<'User'>): ReactElement {
  const { userId } = route.params;
  const isOwnProfile = useUserScope().userId === userId;
  const profileQuery = useProfileQuery(userId);
  const postsQuery = useAuthorPostsQuery(userId);
  const showMenu = useMenu();
  const listSafetyItems = useSafetyMenuItems();

  const refetchAll: typeof postsQuery.refetch = () => {
    void profileQuery.refetch();
    return postsQuery.refetch();
  };
  const emptyView = isOwnProfile ? (
    <MessageView
      icon="camera-outline"
      message="You haven’t posted yet."
      action={{ label: 'New post', icon: 'plus', onPress: () => navigation.navigate('NewPost') }}
    />
  ) : (
    <MessageView icon="camera-outline" message="No posts yet." />
  );

  return (
    <QueryView
      query={profileQuery}
      title="Profile"
      skeleton={<ProfileSkeleton />}
      removedMessage="This profile is no longer available."
    >
      {profile => (
        <Screen
          title="Profile"
          accessory={
            !isOwnProfile && (
              <IconButton
                icon="dots-horizontal"
                label="Profile options"
                onPress={() =>
                  showMenu(
                    listSafetyItems({ type: 'user', id: userId }, profile, navigation.goBack),
                  )
                }
              />
            )
          }
        >
          <PostList
            query={{ ...postsQuery, refetch: refetchAll }}
            showsQueuedPosts={isOwnProfile}
            header={<ProfileHeader profile={profile} isOwnProfile={isOwnProfile} />}
            emptyView={emptyView}
          />
        </Screen>
      )}
    </QueryView>
  );
}
