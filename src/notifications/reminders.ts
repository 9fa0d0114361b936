import { format, subMinutes } from 'date-fns';
import type { EventSummary } from '../api/eventCache';
import type { PushMessage, PushService } from '../services/notifications';
import { getEventLink } from './messages';

const ID_PREFIX = 'reminder:';

interface Reminder {
  message: PushMessage;
  timestampMs: number;
}

/** A closed app cannot withdraw a reminder, so its text never promises that the event is on. */
function createReminder(event: EventSummary, leadMin: number): Reminder {
  const start = format(event.startsAt, "EEEE 'at' HH:mm");
  return {
    timestampMs: subMinutes(event.startsAt, leadMin).getTime(),
    message: {
      id: ID_PREFIX + event.id,
      title: `Coming up: ${event.title}`,
      body: `Open Pramble to check that it’s still on. ${start}, ${event.meetLabel}.`,
      url: getEventLink(event.id),
    },
  };
}

export function listReminders(
  events: EventSummary[],
  { userId, leadMin, nowMs }: { userId: string; leadMin: number | null; nowMs: number },
): Reminder[] {
  if (leadMin === null) {
    return [];
  }
  return events
    .filter(event => event.status === 'scheduled' && (event.isGoing || event.hostId === userId))
    .map(event => createReminder(event, leadMin))
    .filter(reminder => reminder.timestampMs > nowMs);
}

/** Leaves exactly `reminders` scheduled on the phone. */
export async function replaceReminders(push: PushService, reminders: Reminder[]): Promise<void> {
  const currentIds = new Set(reminders.map(({ message }) => message.id));
  for (const id of await push.listScheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !currentIds.has(id)) {
      await push.cancelLocal(id);
    }
  }
  for (const { message, timestampMs } of reminders) {
    await push.scheduleLocal(message, timestampMs);
  }
}
