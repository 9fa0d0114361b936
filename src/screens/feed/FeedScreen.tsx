import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { postKeys } from '../../api/postCache';
import { useFollowingFeedQuery, useNearbyFeedQuery } from '../../api/posts';
import { IconButton } from '../../components/common/IconButton';
import { MessageView } from '../../components/common/MessageView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { OriginButton } from '../../components/places/OriginButton';
import { PlacePrompt } from '../../components/places/PlacePrompt';
import { PostList } from '../../components/posts/PostList';
import { PostSkeleton } from '../../components/posts/PostSkeleton';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import type { TabParameters } from '../../navigation/parameters';
import { spacing } from '../../styles/tokens';
import type { Coordinate } from '../../utils/geometry';

type FeedSection = 'following' | 'nearby';

const SECTION_OPTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'nearby', label: 'Nearby' },
] as const;

export function FeedScreen({
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParameters, 'Feed'>): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [section, setSection] = useState<FeedSection>('following');

  // The tab stays mounted, so nothing else would fetch newer posts on returning to it.
  useEffect(
    () =>
      tabNavigation.addListener('tabPress', () => {
        void queryClient.invalidateQueries({ queryKey: postKeys.lists });
      }),
    [tabNavigation, queryClient],
  );

  return (
    <Screen
      kind="tab"
      title="Feed"
      accessory={
        <Row>
          <IconButton
            icon="account-search-outline"
            label="Search for parents"
            onPress={() => navigation.navigate('FindParents')}
          />
          <IconButton
            icon="plus"
            label="New post"
            variant="primary"
            onPress={() => navigation.navigate('NewPost')}
          />
        </Row>
      }
    >
      <View style={styles.block}>
        <SegmentedControl<FeedSection>
          label="Feed section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'following' ? (
        <FollowingFeed onShowNearby={() => setSection('nearby')} />
      ) : (
        <NearbySection />
      )}
    </Screen>
  );
}

function FollowingFeed({ onShowNearby }: { onShowNearby(): void }) {
  const navigation = useNavigation();
  const query = useFollowingFeedQuery();
  return (
    <PostList
      query={query}
      showsQueuedPosts
      emptyView={
        <MessageView
          icon="account-multiple-plus-outline"
          message="Follow parents to see their walks here."
          action={{ label: 'Find parents', onPress: () => navigation.navigate('FindParents') }}
          secondaryAction={{ label: 'See who’s nearby', onPress: onShowNearby }}
        />
      }
    />
  );
}

function NearbySection() {
  const { status, origin } = useSearchOrigin();
  if (origin) {
    return <NearbyFeed origin={origin} />;
  }
  return status === 'needsPlace' ? (
    <PlacePrompt />
  ) : (
    <View style={styles.block}>
      <PostSkeleton />
    </View>
  );
}

function NearbyFeed({ origin }: { origin: Coordinate }) {
  const navigation = useNavigation();
  const query = useNearbyFeedQuery(origin);
  return (
    <PostList
      query={query}
      showsQueuedPosts
      header={
        <Row style={styles.originRow}>
          <Text color="textMuted">Posts around</Text>
          <OriginButton />
        </Row>
      }
      emptyView={
        <MessageView
          icon="camera-outline"
          message="Nobody has posted around here yet. Yours could be the first."
          action={{ label: 'Share a walk', onPress: () => navigation.navigate('NewPost') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  originRow: { justifyContent: 'space-between', marginBottom: spacing.xs },
});
