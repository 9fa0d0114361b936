import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useErrorToast } from '../../context/ToastContext';
import { useUnits } from '../../context/UserScopeContext';
import type { FollowedRoute } from '../../hooks/recording/useFollowedRoute';
import type { LocationIssue } from '../../recording/locationIssue';
import { formatDistanceWithUnit, formatEstimatedTime } from '../../utils/formatMeasurements';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { FloatingCard } from './FloatingCard';
import { RouteHeading } from './RouteHeading';
import { useLocationRemedy } from './useLocationRemedy';
import { useRecordingActions } from './useRecordingActions';

const READY_TEXT = {
  title: 'Ready for a walk?',
  message: 'Press Start and pocket your phone.',
};

interface StartCardProps {
  locationIssue: LocationIssue | null;
  followedRoute: FollowedRoute | null;
}

export function StartCard({ locationIssue, followedRoute }: StartCardProps): ReactElement {
  const showError = useErrorToast();
  const units = useUnits();
  const route = followedRoute?.route;
  const { startWalk } = useRecordingActions();
  const start = useMutation({
    mutationFn: () => startWalk(followedRoute?.id ?? null),
    onError: showError,
  });
  const remedy = useLocationRemedy(locationIssue);
  const { title, message } = remedy ?? READY_TEXT;

  const button = remedy ? (
    <Button {...remedy.action} size="large" />
  ) : (
    <Button
      label="Start"
      icon="play"
      size="large"
      isBusy={start.isPending}
      onPress={start.mutate}
    />
  );
  return (
    <FloatingCard controls={button}>
      {followedRoute && !remedy ? (
        <RouteHeading followedRoute={followedRoute}>
          <Text variant="small" color="textMuted">
            {route &&
              `${formatDistanceWithUnit(route.distanceM, units)} · ${formatEstimatedTime(route.distanceM)} at buggy pace`}
          </Text>
        </RouteHeading>
      ) : (
        <>
          <Text variant="heading" role="heading" isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        </>
      )}
    </FloatingCard>
  );
}
