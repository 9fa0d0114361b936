import type { ReactElement } from 'react';
import type { EventDetail } from '../../api/eventCache';
import type { EventPhase } from '../../utils/eventSchedule';
import { Banner } from '../common/Banner';

interface EventNoticeProps {
  event: EventDetail;
  phase: EventPhase;
}

/** What the user must know before anything else, if there is such a thing. */
export function EventNotice({ event, phase }: EventNoticeProps): ReactElement | null {
  if (phase === 'cancelled') {
    return <Banner tone="danger" icon="calendar-remove" message="This event has been cancelled." />;
  }
  if (phase === 'finished') {
    return <Banner tone="neutral" icon="flag-checkered" message="This event has finished." />;
  }
  if (event.isRemoved) {
    return <Banner message="The host has removed you from this event." />;
  }
  if (event.hasBlockedAttendee) {
    return <Banner icon="account-alert-outline" message="Someone you blocked is going." />;
  }
  if (phase === 'inProgress') {
    return <Banner tone="accent" icon="walk" message="This event has started." />;
  }
  return null;
}
