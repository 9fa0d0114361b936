import { GRANTED_LOCATION } from '../dev/fakes/deviceSettings';
import { TEST_PASSWORD } from './support/backend';
import { hostEvent, joinEvent, openEvent, searchMeetingPoint } from './support/events';
import { expect, test } from './support/fixtures';

test('acceptance check 9: the second user fills the event, and a third sees Full without refreshing', async ({
  backend,
  openPhone,
}) => {
  const [host, first, second, third] = await Promise.all(
    ['Aino', 'Tom', 'Priya', 'Sam'].map(backend.createAccount),
  );
  const event = await hostEvent(host, { capacity: 2 });
  await joinEvent(first, event);
  const secondPhone = await openPhone({ account: second });
  const thirdPhone = await openPhone({ account: third });
  await openEvent(thirdPhone, event.title);
  await expect(thirdPhone.page.getByRole('heading', { name: '1/2 going' })).toBeVisible();

  await openEvent(secondPhone, event.title);
  await secondPhone.pressButton('Going');
  await secondPhone.pressButton('Not now');

  await expect(secondPhone.page.getByRole('heading', { name: '2/2 going' })).toBeVisible();
  await expect(thirdPhone.page.getByRole('heading', { name: '2/2 going' })).toBeVisible();
  await expect(thirdPhone.getButton('Full')).toBeDisabled();
  await expect(joinEvent(third, event)).rejects.toMatchObject({ code: 'event_full' });
});

test('an attendee who was offline at cancellation gets one notification and one email', async ({
  backend,
  openPhone,
}) => {
  const [host, attendee] = await Promise.all(['Aino', 'Tom'].map(backend.createAccount));
  const code = await backend.waitForCode(attendee.user.email, 'Confirm');
  await attendee.api.post('/me/email/verify', { body: { code } });
  const event = await hostEvent(host);
  await joinEvent(attendee, event);
  const phone = await openPhone({
    account: attendee,
    settings: { notificationPermission: 'granted' },
  });
  const listReminderIds = () => phone.page.evaluate(() => window.device.push.listScheduledIds());
  const listShownTitles = () =>
    phone.page.evaluate(() => window.device.push.shownMessages.map(({ title }) => title));
  const listCancellationEmails = async () =>
    (await backend.listEmails(attendee.user.email)).filter(({ subject }) =>
      /cancelled/.test(subject),
    );
  await expect.poll(listReminderIds).toHaveLength(1);
  await phone.updateSettings({ isOnline: false });
  await host.api.post('/events/{id}/cancel', { path: { id: event.id } });
  await expect.poll(listCancellationEmails).toHaveLength(1);

  await phone.updateSettings({ isOnline: true });

  await expect.poll(listShownTitles).toEqual(['Walk cancelled']);
  await expect.poll(listReminderIds).toEqual([]);
  await expect
    .poll(() => attendee.api.get('/me/notifications', { query: { undelivered: true } }))
    .toMatchObject({ items: [] });
  expect(await listCancellationEmails()).toHaveLength(1);
});

test('a host creates an event at a searched address, at the chosen clock time after a clock change', async ({
  backend,
  openPhone,
}) => {
  const host = await backend.createAccount('Aino');
  const phone = await openPhone({ account: host });
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
  await phone.openTab('Events');
  await phone.pressButton('Host event');
  await phone.fillField('Title', 'Midsummer stroll');
  await phone.pressButton(/^Start date/);
  await phone.fillField('Date picker', '2099-01-21');
  await phone.pressButton(/^Start time/);
  await phone.fillField('Time picker', '09:30');
  await phone.pressButton(/^Start date/);
  await phone.fillField('Date picker', '2099-06-21');
  await searchMeetingPoint(phone, 'Unioninkatu');

  await phone.pressButton('Create event');

  await expect(phone.getText(/11:30 local time at the meeting point/)).toBeVisible();
  const { items } = await host.api.get('/me/events');
  expect(items).toMatchObject([{ startsAt: '2099-06-21T08:30:00.000Z', capacity: null }]);
});

test('the link on the share page opens the event after sign-in', async ({ backend, openPhone }) => {
  const [host, guest] = await Promise.all(['Aino', 'Tom'].map(backend.createAccount));
  const event = await hostEvent(host);
  const sharePage = await fetch(backend.apiUrl + new URL(event.shareUrl).pathname);
  const initialUrl = (await sharePage.text()).match(/href="(pramble:.+?)"/)[1];
  const phone = await openPhone({ initialUrl, settings: { locationPermission: GRANTED_LOCATION } });

  await phone.pressButton('Sign in');
  await phone.fillField('Email', guest.user.email);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Sign in');

  await expect(phone.page.getByRole('heading', { name: event.title })).toBeVisible();
});
