import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { RetryBanner } from '../common/RetryBanner';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { PostMedia } from './PostMedia';
import { PostSummary } from './PostSummary';
import type { PostSubject } from './usePostSubject';

interface PostSubjectFieldProps {
  subject: PostSubject | null;
  onChooseWalk(): void;
  onRemove(): void;
}

export function PostSubjectField({
  subject,
  onChooseWalk,
  onRemove,
}: PostSubjectFieldProps): ReactElement {
  if (!subject) {
    return (
      <Panel isFlush>
        <ListRow
          icon="walk"
          label="Attach a walk"
          description="Choose one of your saved walks"
          onPress={onChooseWalk}
        />
      </Panel>
    );
  }
  return (
    <Panel isFlush>
      <SubjectPreview subject={subject} />
      <IconButton
        icon="close"
        label={`Remove ${subject.kind}`}
        variant="floating"
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Panel>
  );
}

function SubjectPreview({ subject }: { subject: PostSubject }) {
  const { attachment, visibleTrack, error, refetch } = subject;
  if (!attachment) {
    return error ? (
      <View style={styles.error}>
        <RetryBanner error={error} onRetry={refetch} />
      </View>
    ) : (
      <Skeleton>
        <SkeletonBlock height={260} />
      </Skeleton>
    );
  }
  return (
    <>
      <PostMedia photoUrls={[]} track={visibleTrack ?? attachment} />
      <Column gap="sm" style={styles.details}>
        <PostSummary attachment={attachment} caption="" />
        {attachment.kind === 'walk' && (
          <Text variant="small" color="textMuted">
            {visibleTrack
              ? 'This is the map that others will see. Your note stays private.'
              : 'Private starts and ends will be hidden from others. Your note stays private.'}
          </Text>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { padding: spacing.md },
  error: { padding: spacing.sm, paddingRight: 60 },
});
