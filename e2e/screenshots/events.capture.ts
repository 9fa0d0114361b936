import { SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import { failRequests, stallRequests } from '../support/apiFaults';
import { captureScreen } from '../support/captureScreen';
import { hostEvent, joinEvent, openEvent, searchMeetingPoint } from '../support/events';
import { expect, test } from '../support/fixtures';
import { logInToSeed } from '../support/seed';

// The sample region's time zone.
test.use({ timezoneId: 'Europe/Helsinki' });

const MINUTE_MS = 60_000;

test('event lists and notifications', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await logInToSeed(backend) });
  await phone.openTab('Events');
  await expect(phone.getText('Feed the ducks')).toBeVisible();
  await captureScreen(phone, 'events');

  await phone.pressButton('View');
  await expect(phone.getText('Walk cancelled')).toBeVisible();
  await captureScreen(phone, 'notifications');
  await phone.chooseOption('Preferences');
  await captureScreen(phone, 'notification-preferences');

  await phone.pressButton('Back');
  await phone.updateSettings({ isOnline: false });
  await phone.chooseOption('My events');
  await captureScreen(phone, 'events-own-offline');
});

test('event details', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await logInToSeed(backend) });
  const titles = {
    'event-going': 'Buggies and coffee',
    'event-full': 'Feed the ducks',
    'event-cancelled': 'Dads’ harbour stroll',
    'event-hosting': 'New parents’ first walk',
  };
  for (const [name, title] of Object.entries(titles)) {
    await openEvent(phone, title);
    await expect(phone.getText('Get directions')).toBeVisible();
    await captureScreen(phone, name);
    await phone.pressButton('Back');
  }
  await openEvent(phone, titles['event-hosting']);
  await phone.pressButton('See who’s going');
  await expect(phone.getButton(/^Remove/).first()).toBeVisible();
  await captureScreen(phone, 'event-attendees');
});

test('event editor', async ({ backend, openPhone }) => {
  const account = await backend.createAccount('Sam');
  const body = { homeLat: SAMPLE_POSITION.lat, homeLng: SAMPLE_POSITION.lng, units: 'mi' };
  const user = await account.api.patch('/me', { body });
  const phone = await openPhone({ account: { ...account, user } });
  await phone.openTab('Events');
  await expect(phone.getText('Nothing planned yet')).toBeVisible();
  await captureScreen(phone, 'events-empty');

  await phone.pressButton('Host event');
  await captureScreen(phone, 'event-editor');
  await phone.pressButton('Create event');
  await captureScreen(phone, 'event-editor-invalid');

  await phone.fillField('Title', 'Buggies and coffee');
  await searchMeetingPoint(phone, 'Kaisaniemen puisto');
  await phone.page.getByRole('switch', { name: 'Limit the numbers' }).click();
  await phone.page.getByRole('textbox', { name: 'Capacity' }).focus();
  await captureScreen(phone, 'event-editor-near-home');

  await phone.pressButton('Create event');
  await expect(phone.getText(/Nobody yet/)).toBeVisible();
  await phone.pressButton('Cancel event');
  await captureScreen(phone, 'event-cancel-confirmation');
});

test('event with the longest text', async ({ backend, openPhone }) => {
  const names = ['Maximiliana Featherstonehaugh', 'Sam', 'Tom'];
  const [host, account, blocked] = await Promise.all(names.map(backend.createAccount));
  const event = await hostEvent(host, {
    title: 'Wednesday waddle for twins, triplets and weary grandparents',
    meetLabel:
      'The second set of iron gates on the north side of the park, between the tennis courts and the little blue ice cream hut',
    durationMin: 720,
    capacity: 50,
  });
  await joinEvent(blocked, event);
  await account.api.post('/blocks', { body: { blockedId: blocked.user.id } });
  const phone = await openPhone({ account });
  await phone.openTab('Events');
  await expect(phone.getText(event.title)).toBeVisible();
  await captureScreen(phone, 'events-long-text');

  await openEvent(phone, event.title);
  await expect(phone.getText('Someone you blocked is going.')).toBeVisible();
  await captureScreen(phone, 'event-long-text');

  await phone.pressButton('Going');
  await expect(phone.getText('Hear if plans change')).toBeVisible();
  await captureScreen(phone, 'event-verify-email');

  await phone.pressButton('Not now');
  const path = { id: event.id, userId: account.user.id };
  await host.api.delete('/events/{id}/attendees/{userId}', { path });
  await expect(phone.getText('The host has removed you from this event.')).toBeVisible();
  await captureScreen(phone, 'event-attendance-removed');
});

test('started and finished event', async ({ backend, openPhone }) => {
  const [host, account] = await Promise.all(['Aino', 'Sam'].map(backend.createAccount));
  const startsAt = new Date(Date.now() + 5 * MINUTE_MS).toISOString();
  const event = await hostEvent(host, { startsAt, durationMin: 60 });
  await joinEvent(account, event);
  const phone = await openPhone({
    account,
    settings: { clockOffsetMs: 10 * MINUTE_MS },
    initialUrl: `pramble://events/${event.id}`,
  });
  await expect(phone.getText('This event has started.')).toBeVisible();
  await captureScreen(phone, 'event-in-progress');

  await phone.updateSettings({ clockOffsetMs: 90 * MINUTE_MS });
  await phone.openLink(`pramble://events/${event.id}`);
  await expect(phone.getText('This event has finished.')).toBeVisible();
  await captureScreen(phone, 'event-finished');
});

test('event loading, error, removed and empty states', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Sam') });
  const resumeRequests = await stallRequests(phone, /^\/events/);
  await phone.openTab('Events');
  await captureScreen(phone, 'events-loading');

  const eventId = crypto.randomUUID();
  await phone.openLink(`pramble://events/${eventId}`);
  await captureScreen(phone, 'event-loading');

  await resumeRequests();
  await expect(phone.getText('This event is no longer available.')).toBeVisible();
  await captureScreen(phone, 'event-removed');

  await failRequests(phone, /^\/events/);
  await phone.openLink(`pramble://events/${crypto.randomUUID()}`);
  await expect(phone.getText('That didn’t load')).toBeVisible();
  await captureScreen(phone, 'event-error');

  await phone.openLink('pramble://notifications');
  await expect(phone.getText('All quiet')).toBeVisible();
  await captureScreen(phone, 'notifications-empty');

  await phone.page.goto(`${backend.apiUrl}/e/${eventId}`);
  await phone.page.screenshot({ path: 'screenshots/event-share-page.large.light.png' });
});
