import { TZDate } from '@date-fns/tz';
import type { Dependencies } from '../../src/dependencies.js';
import { notifyHostOfJoin } from '../../src/resources/attendance/notify.js';
import { sampleRoutes } from './sampleRoutes.js';
import { seedUsers } from './users.js';

const TIME_ZONE = 'Europe/Helsinki';
const { maya, tom, priya, aino, sam, hannah } = seedUsers;

const sampleEvents = [
  {
    host: aino,
    start: { dayOffset: 1, hour: 10, minute: 0 },
    attendees: [maya, tom, priya, hannah],
    routeIndex: 0,
    values: {
      title: 'Buggies and coffee',
      description:
        'A gentle lap of the park at nap pace, then coffee. First-timers are very welcome: look for the yellow buggy.',
      durationMin: 90,
      meetLat: 60.17385,
      meetLng: 24.9443,
      meetLabel: 'Kaisaniemi Park gates',
      capacity: 10,
    },
  },
  {
    host: priya,
    start: { dayOffset: 2, hour: 9, minute: 30 },
    attendees: [tom, aino, sam],
    routeIndex: 1,
    values: {
      title: 'Feed the ducks',
      description: 'A small group, so the toddlers can set the pace. Bring oats, not bread.',
      durationMin: 60,
      meetLat: 60.17495,
      meetLng: 24.9498,
      meetLabel: 'Botanic Garden entrance',
      capacity: 3,
    },
  },
  {
    host: tom,
    start: { dayOffset: 4, hour: 11, minute: 0 },
    attendees: [maya, sam],
    isCancelled: true,
    values: {
      title: 'Dads’ harbour stroll',
      description: 'Boats, gulls and a cinnamon bun. Everyone’s welcome, dad or not.',
      durationMin: 120,
      meetLat: 60.1675,
      meetLng: 24.9476,
      meetLabel: 'Runeberg statue',
      capacity: null,
    },
  },
  {
    host: maya,
    start: { dayOffset: 7, hour: 13, minute: 0 },
    attendees: [hannah, priya],
    routeIndex: 2,
    values: {
      title: 'New parents’ first walk',
      description: 'Short, flat and never far from a bench. Come late or leave early.',
      durationMin: 45,
      meetLat: 60.1674,
      meetLng: 24.9443,
      meetLabel: 'Esplanade Park, theatre end',
      capacity: 12,
    },
  },
  {
    host: sam,
    start: { dayOffset: 9, hour: 14, minute: 30 },
    attendees: [aino],
    routeIndex: 4,
    values: {
      title: 'Afternoon nap lap',
      description: 'Round and round the quiet park until they drop off.',
      durationMin: 60,
      meetLat: 60.166,
      meetLng: 24.9414,
      meetLabel: 'Old Church Park gate',
      capacity: 8,
    },
  },
];

type SampleEvent = (typeof sampleEvents)[number];

function getStartTime({ dayOffset, hour, minute }: SampleEvent['start']): Date {
  const date = TZDate.tz(TIME_ZONE);
  date.setDate(date.getDate() + dayOffset);
  return new Date(date.setHours(hour, minute, 0, 0));
}

/** Start times are relative to the day of seeding. */
export function insertSampleEvents({ database }: Dependencies): Promise<void> {
  return database.transaction().execute(async transaction => {
    for (const { host, start, attendees, routeIndex, isCancelled, values } of sampleEvents) {
      const eventId = crypto.randomUUID();
      await transaction
        .insertInto('events')
        .values({
          ...values,
          id: eventId,
          hostId: host.id,
          startsAt: getStartTime(start),
          timeZone: TIME_ZONE,
          routeId: routeIndex === undefined ? null : sampleRoutes[routeIndex]?.id,
        })
        .execute();
      for (const { id: userId } of attendees) {
        await transaction.insertInto('attendance').values({ eventId, userId }).execute();
        await notifyHostOfJoin(transaction, eventId, userId);
      }
      if (isCancelled) {
        await transaction
          .updateTable('events')
          .set({ cancelledAt: new Date() })
          .where('id', '=', eventId)
          .execute();
      }
    }
    // Sample notifications appear in the list, without an alert or an email.
    await transaction
      .updateTable('notifications')
      .set({ dispatchedAt: new Date(), deliveredAt: new Date() })
      .where(
        'userId',
        'in',
        Object.values(seedUsers).map(user => user.id),
      )
      .execute();
  });
}
