import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openRouteWithSteps, walkAlongRoute, walkLegs } from './support/recording';

/** Others see a route's distance rounded to 100 m. */
const TOLERANCE_M = 100;

async function readRemainingM(phone: Phone) {
  return parseFloat(await phone.getText(/to go/).innerText()) * 1000;
}

test('a followed loop keeps its guidance offline and after a force-quit', async ({
  backend,
  openPhone,
}) => {
  const { phone, route } = await openRouteWithSteps(backend, openPhone);
  await phone.updateSettings({ isOnline: false });
  await phone.pressButton('Start this route');
  await phone.pressButton('Start');
  await expect.poll(() => readRemainingM(phone)).toBeGreaterThan(route.distanceM - TOLERANCE_M);

  await walkAlongRoute(phone, route, 0, 400);
  await expect(phone.getText(/^Steps.* in \d+ m$/)).toBeVisible();
  await phone.forceQuitAndRelaunch();
  await phone.pressButton('Resume');
  await expect(phone.getButton('Pause')).toBeVisible();
  const errorM = (await readRemainingM(phone)) - (route.distanceM - 400);
  expect(Math.abs(errorM)).toBeLessThan(TOLERANCE_M);

  await walkAlongRoute(phone, route, 400, Infinity);
  await expect(phone.getText('Route complete. Well done!')).toBeVisible();
});

test('leaving a followed route shows Off route until the walker returns', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await openRouteWithSteps(backend, openPhone);
  await phone.pressButton('Start this route');
  await phone.pressButton('Start');
  await expect(phone.getButton('Pause')).toBeVisible();

  await walkLegs(phone, [{ seconds: 150, headingDegrees: 150 }]);
  await expect(phone.getText('Off route')).toBeVisible();

  await walkLegs(phone, [{ seconds: 150, headingDegrees: 330 }]);
  await expect(phone.getText('Off route')).toBeHidden();
});
