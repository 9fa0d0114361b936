import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

let api;
beforeEach(async () => {
  api = await startTestApi();
  api.accounts.user.isEmailVerified = true;
});

const openEvent = event => renderApp(api, { initialUrl: `pramble://events/${event.id}` });

describe('the Events tab', () => {
  async function openListWith(overrides) {
    const event = api.events.addEvent(overrides);
    const device = await renderApp(api);
    await openTab('Events');
    await screen.findByText(event.title);
    return { event, device };
  }

  it('strikes through a cancelled event', async () => {
    const { event } = await openListWith({ status: 'cancelled' });

    expect(screen.getByText(event.title)).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('fetches new events when the user returns to it', async () => {
    await openListWith({});
    await openTab('Profile');
    api.events.addEvent({ title: 'Puddle patrol' });

    await openTab('Events');

    expect(await screen.findByText('Puddle patrol')).toBeOnTheScreen();
  });

  it('drops an event that turns out to be removed', async () => {
    const { event } = await openListWith({});
    api.events.rows.length = 0;

    await userEvent.press(screen.getByText(event.title));
    await pressButton('Go back');

    await waitFor(() => expect(screen.queryByText(event.title)).toBeNull());
  });

  it('shows a live change of the going count', async () => {
    const { event } = await openListWith({ goingCount: 5 });
    await waitFor(() => expect(api.realtime.isSubscribed(`event:${event.id}`)).toBe(true));

    api.realtime.emit(
      'attendance:changed',
      { eventId: event.id, goingCount: 6 },
      `event:${event.id}`,
    );

    expect(await screen.findByText('6/10 going')).toBeOnTheScreen();
  });

  it('refetches what changed while it was disconnected', async () => {
    const { event, device } = await openListWith({});
    act(() => device.settings.setState({ isOnline: false }));
    await screen.findByText('You’re offline. Showing saved events.');
    event.status = 'cancelled';

    act(() => device.settings.setState({ isOnline: true }));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('an event', () => {
  it('schedules a reminder after Going', async () => {
    const device = await openEvent(api.events.addEvent());

    await pressButton('Going');

    await waitFor(() => expect(device.settings.getState().scheduledMessages).toHaveLength(1));
  });

  it('lowers the count after Not going', async () => {
    await openEvent(api.events.addEvent({ isGoing: true, goingCount: 3 }));

    await pressButton('Not going');

    expect(await screen.findByText('2/10 going')).toBeOnTheScreen();
  });

  it('offers email verification after Going', async () => {
    api.accounts.user.isEmailVerified = false;
    await openEvent(api.events.addEvent());

    await pressButton('Going');

    expect(await screen.findByText('Hear if plans change')).toBeOnTheScreen();
  });

  it('explains a refused Going', async () => {
    const message = 'Sorry, this event is full.';
    api.failNext('POST /events/{id}/attendance', new Refusal(409, { code: 'event_full', message }));
    await openEvent(api.events.addEvent());

    await pressButton('Going');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('is shared as a link without its details', async () => {
    const event = api.events.addEvent();
    const device = await openEvent(event);

    await pressButton('Share');

    expect(device.dialogs.sharedLinks).toEqual([
      { title: 'Pramble', message: 'Fancy this walk on Pramble?', url: event.shareUrl },
    ]);
  });

  it('opens directions to the meeting point', async () => {
    const device = await openEvent(api.events.addEvent({ meetLat: 51.5, meetLng: -3 }));

    await pressButton(/Get directions/);

    expect(device.dialogs.openedUrls).toEqual(['geo:51.5,-3']);
  });

  it('lets its host cancel it', async () => {
    await openEvent(api.events.addEvent({ hostId: api.accounts.user.id }));

    await pressButton('Cancel event');
    await screen.findByText('Cancel this event?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Cancel event' }).at(-1));

    expect(await screen.findByText('This event has been cancelled.')).toBeOnTheScreen();
  });

  it('lets its host remove an attendee', async () => {
    const attendees = [{ id: 'tom', displayName: 'Tom', avatarUrl: null }];
    await openEvent(
      api.events.addEvent({ hostId: api.accounts.user.id, attendees, goingCount: 1 }),
    );
    await pressButton('See who’s going');

    await pressButton('Remove Tom');
    await pressButton('Remove from event');

    expect(await screen.findByText(/Nobody is going yet/)).toBeOnTheScreen();
  });
});

describe('the Notifications screen', () => {
  const openNotifications = () => renderApp(api, { initialUrl: 'pramble://notifications' });
  const chooseOption = async name => userEvent.press(await screen.findByRole('radio', { name }));

  it('opens the event of a pressed notification', async () => {
    const event = api.events.addEvent();
    api.notifications.addNotification({ eventId: event.id });
    await openNotifications();

    await pressButton(/Walk cancelled/);

    expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
  });

  it('marks what it lists as read', async () => {
    const notification = api.notifications.addNotification();

    await openNotifications();

    await waitFor(() => expect(notification.isRead).toBe(true));
  });

  it('removes reminders when they are turned off', async () => {
    api.events.addEvent({ isGoing: true });
    const { settings } = await openNotifications();
    await waitFor(() => expect(settings.getState().scheduledMessages).toHaveLength(1));
    await chooseOption('Preferences');

    await chooseOption('Off');

    await waitFor(() => expect(settings.getState().scheduledMessages).toEqual([]));
  });

  it('restores a preference that could not be saved', async () => {
    api.failNext('PATCH /me/notification-preferences', 'lostRequest');
    await openNotifications();
    await chooseOption('Preferences');

    await chooseOption('Off');

    expect(await screen.findByRole('radio', { name: '1 hour', checked: true })).toBeOnTheScreen();
  });
});
