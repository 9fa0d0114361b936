import { screen, userEvent } from '@testing-library/react-native';
import { fillField, openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

let api;
beforeEach(async () => {
  api = await startTestApi();
});

async function openNewEvent() {
  await renderApp(api);
  await openTab('Events');
  await pressButton('Host event');
}

async function editEvent(overrides = {}) {
  const event = api.events.addEvent({ hostId: api.accounts.user.id, ...overrides });
  await renderApp(api, { initialUrl: `pramble://events/${event.id}` });
  await pressButton('Edit event');
  return event;
}

it('asks for a title and a meeting point', async () => {
  await openNewEvent();

  await pressButton('Create event');

  expect(await screen.findByText('Give your event a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose where to meet.')).toBeOnTheScreen();
});

it('keeps edits made after the response to creation was lost', async () => {
  await openNewEvent();
  await fillField('Title', 'Duks');
  await pressButton(/^Meeting point/);
  await fillField('Address or postcode', 'Belle Vue');
  await pressButton(/Belle Vue Park/);
  await pressButton('Use this spot');
  api.failNext('POST /events', 'lostResponse');
  await pressButton('Create event');
  await screen.findByRole('button', { name: 'Retry' });

  await fillField('Title', 'Ducks');
  await pressButton('Retry');

  await screen.findByRole('heading', { name: 'Ducks' });
  expect(api.events.rows).toMatchObject([{ title: 'Ducks' }]);
});

it('refuses a start in the past', async () => {
  await editEvent();
  await pressButton(/^Start date/);
  await fillField('Date picker', '2020-01-01');

  await pressButton('Save changes');

  expect(await screen.findByText('Choose a start time in the future.')).toBeOnTheScreen();
});

it.each([
  ['51', 'Enter a number from 2 to 50.'],
  ['ten', 'Enter a number from 2 to 50.'],
  ['4', '5 people are going, so the capacity can’t be lower.'],
])('refuses the capacity "%s"', async (capacity, expectedMessage) => {
  await editEvent({ goingCount: 5 });
  await fillField('Capacity', capacity);

  await pressButton('Save changes');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('saves an unlimited capacity', async () => {
  await editEvent({ goingCount: 5 });
  await userEvent.press(await screen.findByRole('switch', { name: 'Limit the numbers' }));

  await pressButton('Save changes');

  expect(await screen.findByRole('heading', { name: '5 going' })).toBeOnTheScreen();
});

it('warns about a meeting point near the host’s home', async () => {
  Object.assign(api.accounts.user, { homeLat: 51.581, homeLng: -3 });

  await editEvent({ meetLat: 51.58, meetLng: -3 });

  expect(await screen.findByText(/close to your home/)).toBeOnTheScreen();
});
