import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import type { Route } from '../../api/routes';
import { useDirections } from '../../hooks/useDirections';
import { getRouteStart, listRoutePhotoUrls } from '../../utils/routes';
import { BuggyCheckSection } from '../accessibility/BuggyCheckSection';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { PhotoStrip } from '../common/PhotoStrip';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { ReviewsSection } from '../reviews/ReviewsSection';
import { ContributorRow } from './ContributorRow';
import { REVIEW_TAG_OPTIONS } from './routeOptions';

/** Everything on Route detail that a list's summary does not have. */
export function RouteSections({ route }: { route: Route }): ReactElement {
  return (
    <>
      {route.isPartlyHidden && (
        <Banner
          tone="neutral"
          icon="shield-home-outline"
          message="Part of this route is hidden to protect a family’s home. The distance is for the whole walk."
        />
      )}
      <BuggyCheckSection route={route} />
      <PhotoStrip photoUrls={listRoutePhotoUrls(route)} photoSize={124} />
      <TagCounts tagCounts={route.tagCounts} />
      <RouteLinks route={route} />
      <ReviewsSection route={route} />
      <ContributorRow
        contributor={route.owner}
        description={`Published this on ${format(route.createdAt, 'd MMM yyyy')}`}
      />
    </>
  );
}

function TagCounts({ tagCounts }: Pick<Route, 'tagCounts'>): ReactElement | null {
  const tags = REVIEW_TAG_OPTIONS.map(option => ({
    ...option,
    count: tagCounts[option.value] ?? 0,
  }))
    .filter(tag => tag.count > 0)
    .sort((first, second) => second.count - first.count);
  return tags.length === 0 ? null : (
    <Section title="Parents mention">
      <Row isWrapping>
        {tags.map(({ label, icon, count }) => (
          <Chip key={label} icon={icon} label={`${label} ×${count}`} />
        ))}
      </Row>
    </Section>
  );
}

function RouteLinks({ route }: { route: Route }): ReactElement {
  const navigation = useNavigation();
  const openDirections = useDirections();
  return (
    <Panel isFlush>
      <ListRow
        icon="directions"
        label="Directions to the start"
        onPress={() => openDirections(getRouteStart(route), route.name)}
      />
      <ListRow
        icon="share-outline"
        label="Share to feed"
        onPress={() => navigation.navigate('NewPost', { routeId: route.id })}
      />
    </Panel>
  );
}
