import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage, isNotFoundError } from '../../api/errors';
import type { FollowedRoute } from '../../hooks/recording/useFollowedRoute';
import { spacing } from '../../styles/tokens';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

interface RouteHeadingProps {
  followedRoute: FollowedRoute;
  /** Shown beneath the name once the route has loaded. */
  children: ReactNode;
}

export function RouteHeading({ followedRoute, children }: RouteHeadingProps): ReactElement {
  const { route, error, retry, stopFollowing } = followedRoute;

  function renderContent() {
    if (route) {
      return (
        <>
          <Text variant="subheading" role="heading" numberOfLines={1}>
            {route.name}
          </Text>
          {children}
        </>
      );
    }
    if (isNotFoundError(error)) {
      return <Banner message="This route is no longer available. You can still record a walk." />;
    }
    if (error) {
      const message = `The route didn’t load. ${getErrorMessage(error)}`;
      return <Banner message={message} action={{ label: 'Retry', onPress: retry }} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="45%" />
      </Skeleton>
    );
  }

  return (
    <Row gap="xs">
      <Column isFlexible style={styles.content}>
        {renderContent()}
      </Column>
      <IconButton
        icon="close"
        label="Stop following this route"
        color="textMuted"
        onPress={stopFollowing}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ content: { paddingLeft: spacing.xs } });
