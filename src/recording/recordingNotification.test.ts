import { startTestApi, startTestRuntime } from '../../dev/testing/testDevice';
import { walkOnDevice } from '../../dev/testing/walkOnDevice';

const waitForService = () => new Promise(resolve => setImmediate(resolve));

async function startWalk({ isLocked = false } = {}) {
  const { device, scope } = await startTestRuntime(await startTestApi());
  device.setLocked(isLocked);
  scope.recorder.start(null);
  await waitForService();
  async function getNotification() {
    await waitForService();
    return device.recordingNotification.getContent();
  }
  return { device, scope, getNotification };
}

it('shows distance and time while the screen is locked', async () => {
  const { device, getNotification } = await startWalk();
  device.setLocked(true);
  walkOnDevice(device, [{ seconds: 602 }]);
  expect(await getNotification()).toMatchObject({ body: '0.60 km · 10 min', action: 'pause' });
});

it('uses the user’s units', async () => {
  const { device, scope, getNotification } = await startWalk();
  scope.userStore.setState({ units: 'mi' });
  walkOnDevice(device, [{ seconds: 806 }]);
  expect((await getNotification()).body).toBe('0.50 mi · 13 min');
});

it('pauses the walk and then offers Resume', async () => {
  const { device, getNotification } = await startWalk();
  device.recordingNotification.pressAction('pause');
  expect(await getNotification()).toMatchObject({ title: 'Walk paused', action: 'resume' });
});

it('resumes the walk from the lock screen', async () => {
  const { device, scope } = await startWalk();
  device.setLocked(true);
  device.recordingNotification.pressAction('pause');
  device.recordingNotification.pressAction('resume');
  expect(scope.recorder.store.getState().status).toBe('recording');
});

it('warns of a write failure', async () => {
  const { device, getNotification } = await startWalk();
  device.settings.setState({ isDiskFull: true });
  walkOnDevice(device, [{ seconds: 10 }]);
  expect((await getNotification()).title).toMatch('Free some storage');
});

it('waits for the app to be visible before it starts the service', async () => {
  const { device, getNotification } = await startWalk({ isLocked: true });
  device.setLocked(false);
  expect(await getNotification()).not.toBeNull();
  expect(device.reportedErrors).toEqual([]);
});

it('disappears on Finish', async () => {
  const { scope, getNotification } = await startWalk();
  scope.recorder.finish();
  expect(await getNotification()).toBeNull();
});

it('disappears on sign-out', async () => {
  const { scope, getNotification } = await startWalk();
  await scope.dispose();
  expect(await getNotification()).toBeNull();
});
