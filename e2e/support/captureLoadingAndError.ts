import { failRequests, stallRequests } from './apiFaults';
import { captureScreen } from './captureScreen';
import type { Phone } from './phone';

/** Captures NAME-loading and NAME-error of a screen that requests `path`, then presses Retry. */
export async function captureLoadingAndError(
  phone: Phone,
  name: string,
  path: RegExp,
  openScreen: () => Promise<unknown>,
) {
  const stopFailing = await failRequests(phone, path);
  const stopStalling = await stallRequests(phone, path);
  await openScreen();
  await phone.page.getByRole('progressbar').first().waitFor();
  await captureScreen(phone, `${name}-loading`);

  await stopStalling();
  await phone.getButton('Retry').last().waitFor();
  await captureScreen(phone, `${name}-error`);

  await stopFailing();
  await phone.pressButton('Retry');
}
