import { waitFor } from '@testing-library/react-native';
import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';

const TOPIC = 'post:1';

async function arrangeSubscription() {
  const api = await startTestApi();
  const { device, scope } = await startTestRuntime(api);
  const onSettled = jest.fn();
  const unsubscribe = scope.realtime.subscribe(TOPIC, onSettled);
  const waitUntilSettled = count => waitFor(() => expect(onSettled).toHaveBeenCalledTimes(count));
  await waitUntilSettled(1);
  return { api, device, scope, unsubscribe, waitUntilSettled };
}

test('delivers an event of a subscribed topic', async () => {
  const { api, scope } = await arrangeSubscription();
  const listener = jest.fn();
  scope.realtime.on('comment:new', listener);

  api.realtime.emit('comment:new', { id: 'comment' }, TOPIC);

  await waitFor(() => expect(listener).toHaveBeenCalledWith({ id: 'comment' }));
});

test('restores the subscription after a lost connection', async () => {
  const { api, waitUntilSettled } = await arrangeSubscription();

  api.realtime.server.sockets.sockets.forEach(socket => socket.conn.close());

  await waitUntilSettled(2);
  expect(api.realtime.isSubscribed(TOPIC)).toBe(true);
});

test('refreshes a refused token once and subscribes again', async () => {
  const { api, waitUntilSettled } = await arrangeSubscription();

  api.accounts.accessTokens.clear();
  api.realtime.server.disconnectSockets();

  await waitUntilSettled(2);
  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('recovers when the first refresh receives no response', async () => {
  const { api, waitUntilSettled } = await arrangeSubscription();
  api.failNext('POST /auth/refresh', 'lostRequest');

  api.accounts.accessTokens.clear();
  api.realtime.server.disconnectSockets();

  await waitUntilSettled(2);
  expect(api.realtime.isSubscribed(TOPIC)).toBe(true);
});

test('keeps a topic until its last subscriber leaves', async () => {
  const { api, scope, unsubscribe } = await arrangeSubscription();
  scope.realtime.subscribe(TOPIC, () => {});

  unsubscribe();

  // Messages are ordered, so this answer follows any unsubscription.
  await new Promise(resolve => scope.realtime.subscribe('post:2', resolve));
  expect(api.realtime.isSubscribed(TOPIC)).toBe(true);
});

test('disconnects when the scope is disposed', async () => {
  const { api, scope } = await arrangeSubscription();

  await scope.dispose();

  await waitFor(() => expect(api.realtime.server.sockets.sockets.size).toBe(0));
});
