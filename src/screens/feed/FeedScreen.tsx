import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { postKeys } from '../../api/postCache';
import { useFollowingFeedQuery, useNearbyFeedQuery } from '../../api/posts';
import { IconButton } from '../../components/common/IconButton';
import { MessageView } from '../../components/common/MessageView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Row } from '../../components/common/Stack';
import { OriginGate } from '../../components/places/OriginGate';
import { OriginRow } from '../../components/places/OriginRow';
import { PostList } from '../../components/posts/PostList';
import { PostSkeleton } from '../../components/posts/PostSkeleton';
import { useTabPressRefetch } from '../../hooks/useTabPressRefetch';
import { spacing } from '../../styles/tokens';
import type { Coordinate } from '../../utils/geometry';

type FeedSection = 'following' | 'nearby';

const SECTION_OPTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'nearby', label: 'Nearby' },
] as const;

export function FeedScreen(): ReactElement {
  const navigation = useNavigation();
  const [section, setSection] = useState<FeedSection>('following');
  useTabPressRefetch(postKeys.lists);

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
      <View style={styles.sections}>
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
        <OriginGate skeleton={<PostSkeleton />}>
          {origin => <NearbyFeed origin={origin} />}
        </OriginGate>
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

function NearbyFeed({ origin }: { origin: Coordinate }) {
  const navigation = useNavigation();
  const query = useNearbyFeedQuery(origin);
  return (
    <PostList
      query={query}
      showsQueuedPosts
      header={<OriginRow label="Posts around" />}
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
  sections: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
