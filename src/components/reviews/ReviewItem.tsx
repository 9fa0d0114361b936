import type { ReactElement, ReactNode } from 'react';
import type { Review } from '../../api/routeCache';
import { formatTimeAgo } from '../../utils/formatTimeAgo';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { useMenu, type MenuItem } from '../common/overlays/useMenu';
import { Panel } from '../common/Panel';
import { PhotoStrip } from '../common/PhotoStrip';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PersonSkeletonBlocks } from '../people/PersonRow';
import { ContributorRow } from '../routes/ContributorRow';
import { REVIEW_TAG_OPTIONS, selectOptions } from '../routes/routeOptions';
import { Stars } from './Stars';

interface ReviewItemProps {
  review: Pick<Review, 'author' | 'rating' | 'text' | 'tags' | 'photoUrls' | 'createdAt'>;
  menuLabel: string;
  menuItems: MenuItem[];
  /** Beside the stars. */
  badge?: ReactNode;
  children?: ReactNode;
}

export function ReviewItem(props: ReviewItemProps): ReactElement {
  const { author, rating, text, tags, photoUrls, createdAt } = props.review;
  const showMenu = useMenu();
  return (
    <Panel testID="review">
      <ContributorRow
        contributor={author}
        description={formatTimeAgo(createdAt)}
        accessory={
          <IconButton
            icon="dots-horizontal"
            color="textMuted"
            label={props.menuLabel}
            onPress={() => showMenu(props.menuItems)}
          />
        }
      />
      <Row isWrapping>
        <Stars rating={rating} />
        {props.badge}
      </Row>
      {text !== '' && <Text>{text}</Text>}
      {tags.length > 0 && (
        <Row gap="xs" isWrapping>
          {selectOptions(REVIEW_TAG_OPTIONS, tags).map(({ label, icon }) => (
            <Badge key={label} label={label} icon={icon} tone="neutral" />
          ))}
        </Row>
      )}
      <PhotoStrip photoUrls={photoUrls} photoSize={76} />
      {props.children}
    </Panel>
  );
}

export function ReviewsSkeleton(): ReactElement {
  return (
    <Skeleton repeatCount={2}>
      <Panel>
        <PersonSkeletonBlocks />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="70%" height={14} />
      </Panel>
    </Skeleton>
  );
}
