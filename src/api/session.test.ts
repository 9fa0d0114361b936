import { createUnauthorizedRefusal } from '../../dev/inMemoryApi/accounts';
import { Refusal } from '../../dev/inMemoryApi/handlerTypes';
import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';
import { NetworkError } from './errors';

async function startSession() {
  const api = await startTestApi();
  const { device, runtime, scope } = await startTestRuntime(api);
  const isSignedIn = () => runtime.session.store.getState().credentials !== null;
  return { api, device, runtime, scope, isSignedIn };
}

it('refreshes a token before it expires', async () => {
  const { api, runtime, scope } = await startSession();
  const expiring = api.accounts.issueTokens(30);
  await runtime.session.start(expiring);

  await scope.api.get('/me');

  expect(api.listRequests('GET /me')[0].accessToken).not.toBe(expiring.accessToken);
});

it('shares one refresh between concurrent 401 responses', async () => {
  const { api, scope } = await startSession();
  api.accounts.accessTokens.clear();

  await Promise.all([scope.api.get('/me'), scope.api.get('/me'), scope.api.get('/me')]);

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stores refreshed tokens in the keychain', async () => {
  const { api, device, scope } = await startSession();
  api.accounts.accessTokens.clear();

  await scope.api.get('/me');

  const [accessToken] = api.accounts.accessTokens;
  expect(device.settings.getState().keychainSecret).toContain(accessToken);
});

it('signs out when the refresh is refused', async () => {
  const { api, device, scope } = await startSession();
  api.accounts.accessTokens.clear();
  api.accounts.refreshTokens.clear();

  await expect(scope.api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(device.settings.getState().keychainSecret).toBeNull();
});

it('signs out when the refreshed token is refused too', async () => {
  const { api, scope, isSignedIn } = await startSession();
  api.failNext('GET /me', createUnauthorizedRefusal());
  api.failNext('GET /me', createUnauthorizedRefusal());

  await expect(scope.api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(isSignedIn()).toBe(false);
});

it('stays signed in when the refresh receives no response', async () => {
  const { api, scope, isSignedIn } = await startSession();
  api.accounts.accessTokens.clear();
  api.failNext('POST /auth/refresh', 'lostResponse');

  await expect(scope.api.get('/me')).rejects.toThrow(NetworkError);

  expect(isSignedIn()).toBe(true);
});

it('stays signed in when the refresh meets a server error', async () => {
  const { api, scope, isSignedIn } = await startSession();
  api.accounts.accessTokens.clear();
  api.failNext('POST /auth/refresh', new Refusal(500, { code: 'internal_error', message: '' }));

  await expect(scope.api.get('/me')).rejects.toMatchObject({ status: 500 });

  expect(isSignedIn()).toBe(true);
});

it("never sends one user's request with the next user's token", async () => {
  const { api, runtime, scope } = await startSession();
  api.accounts.user = { ...api.accounts.user, id: 'next-user' };
  await runtime.session.start(api.accounts.issueTokens());

  await expect(scope.api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
});

it('starts signed out when the keychain holds an unreadable secret', async () => {
  const api = await startTestApi();

  const { scope } = await startTestRuntime(api, { settings: { keychainSecret: '{"vers' } });

  expect(scope).toBeNull();
});

it('tells a walker when a forced sign-out stops their recording', async () => {
  const api = await startTestApi();
  const settings = { notificationPermission: 'granted' };
  const { device, runtime, scope } = await startTestRuntime(api, { settings });
  scope.recorder.start(null);

  await runtime.session.expire(scope.userId);
  await runtime.synchronizeScope();

  expect(device.services.push.shownMessages).toMatchObject([{ title: 'Recording has stopped' }]);
});
