import { createSampleWalk } from '../dev/tracks/sampleWalk';
import { decodeTrack, measureDistanceM } from '../src/utils/geometry';
import { TEST_PASSWORD } from './support/backend';
import { expect, test } from './support/fixtures';
import { finishWalk } from './support/recording';
import { openRoute } from './support/routes';
import { chooseAttributes, saveWalkAs, toggleSwitch } from './support/walks';

const ROUTE_NAME = 'Round the park';
const fixes = createSampleWalk();

async function signUp(openPhone, displayName) {
  const phone = await openPhone({ settings: { position: fixes[0] } });
  await phone.pressButton('Create a free account');
  await phone.fillField('Display name', displayName);
  await phone.fillField('Email', `${displayName}@example.com`);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Create account');
  await phone.pressButton('Allow location');
  return phone;
}

async function recordAndPublish(phone) {
  await phone.openTab('Record');
  await phone.pressButton('Start');
  await phone.pressButton('Continue');
  await phone.getButton('Pause').waitFor();
  await phone.replayTrack(fixes);
  await finishWalk(phone);
  await toggleSwitch(phone, 'Publish as route');
  await chooseAttributes(phone);
  const publication = phone.page.waitForResponse(
    response => response.url().endsWith('/routes') && response.request().method() === 'POST',
  );
  await saveWalkAs(phone, ROUTE_NAME);
  await publication;
}

/** Collects every point of every track in the API's responses to this phone. */
function collectReceivedPoints(phone) {
  const points = [];
  phone.page.on('response', async response => {
    const text = await response.text().catch(() => '');
    if (response.headers()['content-type']?.includes('json') && text.includes('"polyline"')) {
      JSON.parse(text, (_key, value) => {
        points.push(...(value?.segmentStarts ? decodeTrack(value).flat() : []));
        return value;
      });
    }
  });
  return points;
}

test('a published walk is found and reviewed by another parent, who never sees its ends', async ({
  openPhone,
}) => {
  await recordAndPublish(await signUp(openPhone, 'Sam'));

  const phone = await signUp(openPhone, 'Alex');
  const receivedPoints = collectReceivedPoints(phone);
  await openRoute(phone, ROUTE_NAME);
  await phone.pressButton('Write review');
  await phone.chooseOption('4 stars');
  await phone.pressButton('Post review');

  await expect(phone.getText(/1 review/).first()).toBeVisible();
  const distancesFromEnds = receivedPoints.flatMap(point => [
    measureDistanceM(point, fixes[0]),
    measureDistanceM(point, fixes.at(-1)),
  ]);
  expect(receivedPoints).not.toEqual([]);
  expect(Math.min(...distancesFromEnds)).toBeGreaterThanOrEqual(200);
});
