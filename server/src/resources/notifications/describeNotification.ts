import type { NotificationRow } from './queries.js';

interface NotificationText {
  title: string;
  body: string;
}

/** For example "Tuesday 12 January at 10:00 GMT", in the meeting point's time zone. */
function formatStart({ startsAt, timeZone }: NotificationRow): string {
  const date = startsAt.toLocaleDateString('en-GB', {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const time = startsAt.toLocaleTimeString('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return `${date} at ${time}`;
}

function describeChange(title: string, row: NotificationRow): NotificationText {
  const start = formatStart(row);
  if (row.eventId === null || row.cancelledAt !== null) {
    return { title, body: `This change to the walk on ${start} no longer applies.` };
  }
  const details = `${start}, for ${row.durationMin} minutes. Meet at ${row.meetLabel}`;
  return { title, body: `“${row.title}” is now on ${details}.` };
}

/** The text for the app and for email. An event that is not visible is named by its start alone. */
export function describeNotification(row: NotificationRow): NotificationText {
  const eventName = row.title === null ? 'the walk' : `“${row.title}”`;
  const event = `${eventName} on ${formatStart(row)}`;
  switch (row.kind) {
    case 'event_cancelled':
      return { title: 'Walk cancelled', body: `Sorry, ${event} is not going ahead.` };
    case 'event_time_changed':
      return describeChange('New time', row);
    case 'event_meeting_point_changed':
      return describeChange('New meeting point', row);
    case 'event_time_and_meeting_point_changed':
      return describeChange('New time and meeting point', row);
    case 'attendance_removed':
      return { title: 'No longer going', body: `You no longer have a place on ${event}.` };
    case 'attendee_joined':
      return { title: `${row.actorName ?? 'Someone'} is going`, body: `They joined ${event}.` };
    case 'blocked_user_joined':
      return { title: 'Someone you blocked is going', body: `They joined ${event}.` };
  }
}
