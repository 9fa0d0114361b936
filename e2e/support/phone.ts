import type { Page } from '@playwright/test';
import { GRANTED_LOCATION, type DeviceSettings } from '../../dev/fakes/deviceSettings';
import { SETTINGS_STORAGE_KEY } from '../../dev/preview/previewSettings';
import { createCredentials, type Authentication } from '../../src/api/credentials';
import type { LocationFix } from '../../src/services/location';

export interface PhoneOptions {
  /** Starts signed in, with location granted. Without it, the phone is a fresh installation. */
  account?: Authentication;
  settings?: Partial<DeviceSettings>;
  /** The deep link that launches the app. */
  initialUrl?: string;
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

export async function launchPhone(page: Page, apiUrl: string, options: PhoneOptions) {
  const { account, settings, initialUrl } = options;
  const signedInSettings = account && {
    keychainSecret: JSON.stringify(createCredentials(account)),
    locationPermission: GRANTED_LOCATION,
  };
  await page.addInitScript(
    ([key, initialSettings]) => localStorage.setItem(key, localStorage[key] ?? initialSettings),
    [SETTINGS_STORAGE_KEY, JSON.stringify({ ...signedInSettings, ...settings })],
  );

  async function launchApp(url?: string) {
    const query = new URLSearchParams({ apiUrl, ...(url && { initialUrl: url }) });
    await page.goto(`${process.env.PREVIEW_URL}phone.html?${query}`);
    await page.waitForFunction(() => 'device' in window);
  }
  await launchApp(initialUrl);

  // Screens lower in the stack stay mounted, so text lookups are limited to what is visible.
  return {
    page,
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    getButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    /** The last match, because a sheet covers the screen that opened it. */
    pressButton: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).last().click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    chooseOption: (name: string) => page.getByRole('radio', { name }).click(),
    fillField: (name: string, text: string) =>
      page.getByRole('textbox', { name, exact: true }).fill(text),
    /** Presses the control that opens a picker, then picks the files. */
    async pickFiles(openPicker: () => Promise<unknown>, filePaths: string[]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(filePaths);
    },
    updateSettings: (change: Partial<DeviceSettings>) =>
      page.evaluate(next => window.device.settings.setState(next), change),
    setLocked: (isLocked: boolean) =>
      page.evaluate(next => window.device.setLocked(next), isLocked),
    /** Reports the fixes without waiting, and advances the phone's clock by their duration. */
    replayTrack: (fixes: LocationFix[]) =>
      page.evaluate(async track => {
        await window.device.replayTrack(track, Infinity);
        // Minutes have passed for the phone, so its writes must have too. IndexedDB runs writes in
        // order, and the recorder has one in flight and one batch waiting behind it.
        await window.device.disk.saveEntry?.('barrier', undefined);
        await window.device.disk.saveEntry?.('barrier', undefined);
      }, fixes),
    openLink: (url: string) => page.evaluate(link => window.device.dialogs.receiveUrl(link), url),
    forceQuitAndRelaunch: () => launchApp(),
  };
}
