import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReviewDeletion } from '../../api/reviews';
import type { Review } from '../../api/routeCache';
import { useErrorToast } from '../../context/ToastContext';
import { useCurrentUser, useUserScope } from '../../context/UserScopeContext';
import { useDraftPhotoUrls } from '../../hooks/useDraftPhotoUrls';
import { useSafetyMenuItems } from '../../hooks/useSafety';
import type { QueuedUpload } from '../../offline/userUploadQueue';
import { Badge } from '../common/Badge';
import { useConfirmation } from '../common/overlays/useConfirmation';
import type { MenuItem } from '../common/overlays/useMenu';
import { UploadBadge } from '../uploads/UploadBadge';
import { UploadNotice } from '../uploads/UploadNotice';
import { ReviewItem } from './ReviewItem';
import type { ReviewEntry } from './useReviewEntries';

export function ReviewEntryView({ entry }: { entry: ReviewEntry }): ReactElement {
  const { userId } = useUserScope();
  if ('payload' in entry) {
    return <QueuedReview upload={entry} />;
  }
  return entry.author?.id === userId ? (
    <OwnReview review={entry} />
  ) : (
    <OtherReview review={entry} />
  );
}

function OtherReview({ review }: { review: Review }): ReactElement {
  const listSafetyItems = useSafetyMenuItems();
  return (
    <ReviewItem
      review={review}
      menuLabel="Review options"
      menuItems={listSafetyItems({ type: 'review', id: review.id }, review.author)}
    />
  );
}

interface Removal {
  label: string;
  message: string;
  remove(): Promise<unknown>;
}

/** Edit, and a confirmed removal. */
function useOwnMenuItems(
  routeId: string,
  { label, message, remove }: Removal,
): [MenuItem, MenuItem] {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();

  async function confirmRemoval() {
    const title = `${label}?`;
    if (await requestConfirmation({ title, message, confirmLabel: label, isDestructive: true })) {
      await remove().catch(showError);
    }
  }

  return [
    {
      label: 'Edit review',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('WriteReview', { routeId }),
    },
    { label, icon: 'trash-can-outline', isDestructive: true, onPress: confirmRemoval },
  ];
}

function OwnReview({ review }: { review: Review }): ReactElement {
  const { mutateAsync: deleteReview } = useReviewDeletion(review.routeId);
  const menuItems = useOwnMenuItems(review.routeId, {
    label: 'Delete review',
    message: 'Your rating, words and photos will be removed from this route.',
    remove: deleteReview,
  });
  return (
    <ReviewItem
      review={review}
      menuLabel="Options for your review"
      menuItems={menuItems}
      badge={<Badge label="Your review" />}
    />
  );
}

function QueuedReview({ upload }: { upload: QueuedUpload<'review'> }): ReactElement {
  const { uploadQueue } = useUserScope();
  const author = useCurrentUser();
  const photoUrls = useDraftPhotoUrls(upload.photos);
  const menuItems = useOwnMenuItems(upload.payload.routeId, {
    label: 'Discard draft',
    message: 'This hasn’t been uploaded, so what you wrote will be lost.',
    remove: () => uploadQueue.discard(upload.id),
  });
  const createdAt = new Date(upload.createdAtMs).toISOString();
  return (
    <ReviewItem
      review={{ ...upload.payload, author, photoUrls, createdAt }}
      menuLabel="Options for your review"
      menuItems={menuItems}
      badge={<UploadBadge upload={upload} />}
    >
      <UploadNotice upload={upload} onEdit={menuItems[0].onPress} />
    </ReviewItem>
  );
}
