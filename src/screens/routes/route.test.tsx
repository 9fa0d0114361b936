import { act, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { fillField, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

function buildReview(routeId, overrides = {}) {
  return {
    id: `review-of-${routeId}`,
    routeId,
    author: null,
    rating: 4,
    text: 'Lovely and flat.',
    tags: [],
    photoUrls: [],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

async function openRoute(arrange = (_api, _route) => {}) {
  const api = await startTestApi();
  const route = api.routes.addRoute();
  arrange(api, route);
  const device = await renderApp(api);
  await pressButton(/Harbour path/);
  return { api, route, device };
}

const makeOwnRoute = (api, route) => (route.owner = api.accounts.user);

async function writeReview(text) {
  await pressButton('Write review');
  await pressControl('radio', '4 stars');
  await fillField('Your review', text);
  await pressButton('Post review');
}

describe('Route detail', () => {
  it('deletes the offline copy of a favourite that turns out to be removed', async () => {
    const api = await startTestApi();
    const route = api.routes.addRoute({ isFavourite: true });
    const device = await renderApp(api);
    const listCopies = () => [...device.disk.entries.keys()].filter(key => /savedRoutes/.test(key));
    await waitFor(() => expect(listCopies()).toHaveLength(1));
    api.routes.rows.delete(route.id);

    await pressButton(/Harbour path/);

    await screen.findByText(/no longer available/);
    expect(listCopies()).toEqual([]);
  });

  it('shows the list’s summary before the details arrive', async () => {
    await openRoute(api => (api.handlers['GET /routes/{id}'] = () => new Promise(() => {})));
    expect(await screen.findByLabelText('At buggy pace: 30 min')).toBeOnTheScreen();
  });

  it('shows a known elevation gain', async () => {
    await openRoute((_api, route) => (route.elevationGainM = 28));
    expect(await screen.findByLabelText('Climb: 28 m')).toBeOnTheScreen();
  });

  it('leaves out an unknown elevation gain', async () => {
    await openRoute();
    await screen.findByText('Directions to the start');
    expect(screen.queryByText('Climb')).not.toBeOnTheScreen();
  });

  it('orders tag counts by frequency', async () => {
    await openRoute((_api, route) => (route.tagCounts = { benches: 1, café: 3 }));
    const tags = await screen.findAllByText(/×/);
    expect(tags.map(tag => tag.props.children)).toEqual(['Café ×3', 'Benches ×1']);
  });

  it('names a deleted account “Former member”', async () => {
    await openRoute((api, { id }) => api.routes.reviews.set(id, [buildReview(id)]));
    expect(await screen.findByTestId('review')).toHaveTextContent(/Former member/);
  });

  it('opens directions to the start', async () => {
    const { route, device } = await openRoute();
    await pressButton('Directions to the start');
    expect(device.dialogs.openedUrls).toEqual([`geo:${route.startLat},${route.startLng}`]);
  });

  it('opens Record with Start this route', async () => {
    await openRoute();
    await pressButton('Start this route');
    expect(await screen.findByRole('tab', { name: 'Record' })).toBeSelected();
  });

  it('exports the route as GPX', async () => {
    const { device } = await openRoute();
    await pressButton('Route options');
    await pressButton('Export GPX');
    await waitFor(() =>
      expect(device.dialogs.sharedFiles).toMatchObject([{ name: 'Harbour path.gpx' }]),
    );
  });

  it('drops a removed route from Discover', async () => {
    await openRoute(api =>
      api.failNext('GET /routes/{id}', new Refusal(404, { code: 'not_found', message: 'Gone.' })),
    );
    await screen.findByText('This route is no longer available.');
    await pressButton('Go back');
    expect(await screen.findByText(/^No routes match/)).toBeOnTheScreen();
  });

  it('lets the owner rename the route', async () => {
    await openRoute(makeOwnRoute);
    await pressButton('Route options');
    await pressButton('Edit route');
    await fillField('Route name', 'Quayside');
    await pressButton('Save changes');
    expect(await screen.findByRole('heading', { name: 'Quayside' })).toBeOnTheScreen();
  });

  it('lets the owner unpublish the route', async () => {
    await openRoute(makeOwnRoute);
    await pressButton('Route options');
    await pressButton('Unpublish route');
    await pressButton('Unpublish');
    expect(await screen.findByText(/^No routes match/)).toBeOnTheScreen();
  });
});

describe('Write review', () => {
  it('requires a rating', async () => {
    await openRoute();
    await pressButton('Write review');
    await pressButton('Post review');
    expect(await screen.findByText('Choose a star rating.')).toBeOnTheScreen();
  });

  it('refuses more than 1,000 characters', async () => {
    await openRoute();
    await writeReview('a'.repeat(1001));
    expect(await screen.findByText('Use 1000 characters or fewer.')).toBeOnTheScreen();
  });

  it('labels a review as waiting until the connection returns', async () => {
    const { route, device } = await openRoute();
    await screen.findByText('Directions to the start');
    act(() => device.settings.setState({ isOnline: false }));
    await writeReview('Ducks!');
    await screen.findByText('waiting to upload');

    act(() => device.settings.setState({ isOnline: true }));
    await waitFor(() => expect(screen.queryByText('waiting to upload')).not.toBeOnTheScreen());
    expect(route.ownReview.text).toBe('Ducks!');
  });

  it('keeps a refused review as an editable draft', async () => {
    const refusal = new Refusal(400, { code: 'invalid_input', message: 'Not that.' });
    await openRoute(api => api.failNext('POST /routes/{id}/reviews', refusal));
    await writeReview('Ducks!');
    await pressButton('Edit');
    expect(await screen.findByLabelText('Your review')).toHaveDisplayValue('Ducks!');
  });

  it('keeps the draft readable when its route has been removed', async () => {
    const { api, route } = await openRoute();
    await screen.findByText('Directions to the start');
    api.routes.rows.delete(route.id);
    await writeReview('Ducks!');
    await screen.findByText('not uploaded');
    await pressButton('Back');
    await pressButton('View');
    expect(await screen.findByText('Ducks!')).toBeOnTheScreen();
  });

  it('deletes the user’s own review after confirmation', async () => {
    await openRoute((api, route) => {
      route.ownReview = buildReview(route.id, { author: api.accounts.user });
    });
    await pressButton('Options for your review');
    await pressButton('Delete review');
    await screen.findByText('Delete review?');
    await pressButton('Delete review');
    await waitFor(() => expect(screen.queryByTestId('review')).not.toBeOnTheScreen());
  });
});
