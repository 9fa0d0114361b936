import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GRANTED_LOCATION } from '../../../dev/fakes/deviceSettings';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi, startTestRuntime } from '../../../dev/testing/testDevice';
import { walkOnDevice } from '../../../dev/testing/walkOnDevice';

const walkLegs = (device, legs) => act(async () => walkOnDevice(device, legs));
const createPermission = change => ({ locationPermission: { ...GRANTED_LOCATION, ...change } });

async function openRecordTab(settings?) {
  const device = await renderApp(await startTestApi(), { settings });
  await openTab('Record');
  return device;
}

async function startWalk() {
  const device = await openRecordTab();
  await pressButton('Start');
  await screen.findByText('Recording');
  return device;
}

afterEach(() => jest.restoreAllMocks());

describe('before Start', () => {
  it('shows the GPS status', async () => {
    await openRecordTab();
    expect(await screen.findByText('GPS good')).toBeVisible();
  });

  it('stops the GPS on another tab', async () => {
    const device = await openRecordTab();
    await screen.findByText('GPS good');
    await openTab('Profile');
    expect(device.location.isWatching()).toBe(false);
  });
});

describe('during a walk', () => {
  it('shows no pace before 100 m', async () => {
    await walkLegs(await startWalk(), [{ seconds: 90 }]);
    expect(screen.getByLabelText('Pace, min/km: –')).toBeVisible();
  });

  it('shows distance and pace', async () => {
    await walkLegs(await startWalk(), [{ seconds: 602 }]);
    expect(screen.getByLabelText('Distance: 0.60 km')).toBeVisible();
    expect(screen.getByLabelText(/^Pace, min\/km: 16:[45]\d/)).toBeVisible();
  });

  it('says "Not moving" after two minutes in one place', async () => {
    await walkLegs(await startWalk(), [{ seconds: 130, speedMPerS: 0 }]);
    expect(screen.getByText('Not moving')).toBeVisible();
  });

  it('keeps recording when Finish is not confirmed', async () => {
    await startWalk();
    await pressButton('Finish');
    await pressButton('Keep walking');
    expect(screen.getByText('Recording')).toBeVisible();
  });

  it('offers only Discard for a walk under 50 m', async () => {
    await walkLegs(await startWalk(), [{ seconds: 45 }]);
    await pressButton('Finish');
    await pressButton('Finish walk');
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Save/ })).toBeNull();
  });

  it('leads back to the walk from another tab', async () => {
    await startWalk();
    await openTab('Profile');
    await pressButton('Recording. Back to your walk');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  it('warns when the walk cannot be written', async () => {
    const device = await startWalk();
    device.settings.setState({ isDiskFull: true });
    await walkLegs(device, [{ seconds: 10 }]);
    expect(await screen.findByText(/storage may be full/)).toBeVisible();
  });
});

describe('permissions', () => {
  it.each([
    [{ status: 'blocked' }, 'Location is off for Pramble'],
    [{ status: 'servicesDisabled' }, 'Your phone’s location is off'],
    [{ isPrecise: false }, 'Precise location is off'],
  ])('offers Settings instead of Start for %j', async (change, title) => {
    const device = await openRecordTab();
    device.settings.setState(createPermission(change));
    await screen.findByText(title);
    await pressButton('Open Settings');
    expect(device.dialogs.openedUrls).toEqual(['app-settings:']);
  });

  it('finds the GPS once a denied permission is allowed', async () => {
    const device = await openRecordTab();
    device.settings.setState(createPermission({ status: 'denied' }));
    await pressButton('Allow location');
    expect(await screen.findByText('GPS good')).toBeVisible();
  });

  it('explains background location before it asks', async () => {
    const device = await openRecordTab(createPermission({ isBackgroundGranted: false }));
    await pressButton('Start');
    await screen.findByText('Keep recording in your pocket');
    await pressButton('Continue');
    await screen.findByText('Recording');
    expect(device.settings.getState().locationPermission.isBackgroundGranted).toBe(true);
  });

  it('records with a warning when only foreground location is granted', async () => {
    await openRecordTab(createPermission({ isBackgroundGranted: false }));
    await pressButton('Start');
    await pressButton('Not now');
    await screen.findByText('Recording');
    expect(screen.getByText(/will stop when the screen is off/)).toBeVisible();
  });

  it('records on Android when notifications are refused', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const promptAnswers = { location: true, backgroundLocation: true, notifications: false };
    const device = await openRecordTab({ promptAnswers });
    await pressButton('Start');
    await screen.findByText('Recording');
    expect(device.settings.getState().notificationPermission).toBe('blocked');
  });

  it('keeps the walk when location is revoked during it', async () => {
    const device = await startWalk();
    await walkLegs(device, [{ seconds: 202 }]);
    device.settings.setState(createPermission({ status: 'blocked' }));
    expect(await screen.findByText(/Your walk so far is safe/)).toBeVisible();
    expect(screen.getByLabelText('Distance: 0.20 km')).toBeVisible();
  });
});

describe('recovery', () => {
  async function relaunchAfter(lastAction) {
    const api = await startTestApi();
    const { device, scope } = await startTestRuntime(api);
    scope.recorder.start(null);
    walkOnDevice(device, [{ seconds: 303 }]);
    scope.recorder[lastAction]();
    await scope.dispose();
    await renderApp(api, { disk: device.disk, settings: device.settings.getState() });
    await screen.findByText('We kept your walk');
  }

  it('resumes a paused walk on the Record tab', async () => {
    await relaunchAfter('pause');
    await pressButton('Resume');
    await screen.findByText('Recording');
    expect(screen.getByLabelText('Distance: 0.30 km')).toBeVisible();
  });

  it('finishes an interrupted walk', async () => {
    await relaunchAfter('pause');
    await pressButton('Finish');
    expect(await screen.findByRole('heading', { name: 'Save walk' })).toBeVisible();
  });

  it('offers to save a walk that was finished but not saved', async () => {
    await relaunchAfter('finish');
    await pressButton('Save this walk');
    expect(await screen.findByRole('heading', { name: 'Save walk' })).toBeVisible();
  });
});
