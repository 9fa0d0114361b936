import type { ReactElement } from 'react';
import { useUnits } from '../../context/UserScopeContext';
import type { FollowedRoute } from '../../hooks/recording/useFollowedRoute';
import { useRouteProgress } from '../../hooks/recording/useRouteProgress';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { describeRemainder, listRouteHints } from './describeRouteProgress';
import { RouteHeading } from './RouteHeading';

export function RouteGuidance({ followedRoute }: { followedRoute: FollowedRoute }): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const { route, track } = followedRoute;
  const progress = useRouteProgress(track);
  const hints = route ? listRouteHints(route, progress, units) : [];
  return (
    <Column gap="sm" style={styles.guidance}>
      <RouteHeading followedRoute={followedRoute}>
        <Text variant="small" color="textMuted">
          {route && describeRemainder(route, progress, units)}
        </Text>
      </RouteHeading>
      {hints.length > 0 && (
        <Row isWrapping gap="xs">
          {hints.map(hint => (
            <Badge key={hint.icon} {...hint} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  guidance: { paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
