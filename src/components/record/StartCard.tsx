import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { LocationIssue } from '../../recording/locationIssue';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { FloatingCard } from './FloatingCard';
import { useLocationRemedy } from './useLocationRemedy';
import { useRecordingActions } from './useRecordingActions';

const READY_TEXT = {
  title: 'Ready for a walk?',
  message: 'Press Start and pocket your phone. No signal needed.',
};

interface StartCardProps {
  locationIssue: LocationIssue | null;
  routeId: string | null;
  /** Replaces the invitation to walk. */
  routeSummary: ReactNode;
}

export function StartCard({ locationIssue, routeId, routeSummary }: StartCardProps): ReactElement {
  const { startWalk } = useRecordingActions();
  const start = useMutation({ mutationFn: () => startWalk(routeId) });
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
      {routeSummary && !remedy ? (
        routeSummary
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
