import type { EventSummary } from '../../api/eventCache';
import type { EventPhase } from '../../utils/eventSchedule';
import type { IconName } from '../common/Icon';
import type { Tone } from '../common/tones';

interface EventBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function isEventFull({ capacity, goingCount }: EventSummary): boolean {
  return capacity !== null && goingCount >= capacity;
}

/** "6/10 going", or "4 going" without a capacity. */
export function formatGoingCount({ capacity, goingCount }: EventSummary): string {
  return capacity === null ? `${goingCount} going` : `${goingCount}/${capacity} going`;
}

/** The one fact about the event that matters most to this user. */
export function getEventBadge(
  event: EventSummary,
  phase: EventPhase,
  userId: string,
): EventBadge | null {
  if (phase === 'cancelled') {
    return { label: 'Cancelled', tone: 'danger' };
  }
  if (phase === 'finished') {
    return { label: 'Finished', tone: 'neutral' };
  }
  if (event.hostId === userId) {
    return { label: 'Hosting', tone: 'accent', icon: 'star' };
  }
  if (event.isGoing) {
    return { label: 'Going', tone: 'accent', icon: 'check' };
  }
  return isEventFull(event) ? { label: 'Full', tone: 'warning' } : null;
}
