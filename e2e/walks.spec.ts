import { writeFile } from 'node:fs/promises';
import { decodeTrack, measureDistanceM, measureTrackM } from '../src/utils/geometry';
import type { Account } from './support/backend';
import { expect, test } from './support/fixtures';
import { getFigure, recordWalk } from './support/recording';
import {
  addPhotos,
  chooseAttributes,
  dragCropHandle,
  openMyWalks,
  SAMPLE_PHOTO_PATHS,
  saveWalkAs,
  toggleSwitch,
} from './support/walks';

async function waitForWalks(account: Account, walkCount: number) {
  const listWalks = async () => (await account.api.get('/walks')).items;
  await expect.poll(listWalks).toHaveLength(walkCount);
  return listWalks();
}

test('acceptance check 2: a saved 300 m walk is in My walks with its distance and pace', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ account: await backend.createAccount('Maya') });
  await recordWalk(phone, [{ seconds: 300 }]);
  await saveWalkAs(phone, 'To the swings');

  await phone.pressButton('Back');
  await openMyWalks(phone);

  const row = phone.getButton(/To the swings/);
  await expect(row).toContainText(/0\.(2[7-9]|3[0-3]) km/);
  await expect(row).toContainText(/1[5-8]:\d\d\smin\/km/);
});

test('acceptance check 10: a walk saved offline waits, then uploads on reconnecting', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createAccount('Maya');
  const phone = await openPhone({ account, settings: { isOnline: false } });
  await recordWalk(phone, [{ seconds: 300 }]);
  await addPhotos(phone, SAMPLE_PHOTO_PATHS);
  await saveWalkAs(phone, 'No signal');
  await phone.forceQuitAndRelaunch();
  await openMyWalks(phone);
  await expect(phone.getText('waiting to upload')).toBeVisible();

  await phone.updateSettings({ isOnline: true });

  await expect(phone.getText('waiting to upload')).toBeHidden();
  await expect(phone.getText('No signal')).toBeVisible();
  const [{ id }] = await waitForWalks(account, 1);
  expect(await account.api.get('/walks/{id}', { path: { id } })).toHaveProperty(
    'photoUrls.length',
    2,
  );
});

test('another parent finds a published walk, without its ends', async ({ backend, openPhone }) => {
  const account = await backend.createAccount('Maya');
  const phone = await openPhone({ account });
  await recordWalk(phone, [
    { seconds: 700, headingDegrees: 180 },
    { seconds: 500, headingDegrees: 90 },
  ]);
  await chooseAttributes(phone);
  await toggleSwitch(phone, 'Publish as route');
  await expect(phone.page.getByRole('textbox', { name: 'Area' })).not.toBeEmpty();
  await saveWalkAs(phone, 'Down to the harbour');
  await expect(phone.getButton('View route')).toBeVisible();

  const otherAccount = await backend.createAccount('Tom');
  const otherPhone = await openPhone({ account: otherAccount });
  await expect(otherPhone.getText('Down to the harbour')).toBeVisible();

  const [walk] = await waitForWalks(account, 1);
  const route = await otherAccount.api.get('/routes/{id}', {
    path: { id: walk.publishedRouteId! },
  });
  const [points] = decodeTrack(walk);
  const distancesM = decodeTrack(route)
    .flat()
    .flatMap(point => [points[0], points.at(-1)!].map(end => measureDistanceM(point, end)));
  expect(Math.min(...distancesM)).toBeGreaterThan(200);
});

test('cropping updates the statistics and shortens the saved walk', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.createAccount('Maya');
  const phone = await openPhone({ account });
  await recordWalk(phone, [{ seconds: 1000 }]);

  await phone.pressButton('Crop the start or end');
  await dragCropHandle(phone, 'start', 0.25);
  await dragCropHandle(phone, 'end', 0.75);

  await expect(getFigure(phone, 'Distance')).toContainText(/0\.(4[5-9]|5[0-5]) km/);
  await saveWalkAs(phone, 'The middle bit');
  const [walk] = await waitForWalks(account, 1);
  expect(Math.abs(measureTrackM(decodeTrack(walk)) - 500)).toBeLessThan(60);
  expect(Math.abs(walk.movingSeconds - 500)).toBeLessThan(60);
});

test('an exported walk re-imports with its title and within 1% of its distance', async ({
  backend,
  openPhone,
}, testInfo) => {
  const account = await backend.createAccount('Maya');
  const phone = await openPhone({ account });
  await recordWalk(phone, [
    { seconds: 400, headingDegrees: 130 },
    { seconds: 400, headingDegrees: 215 },
  ]);
  await saveWalkAs(phone, 'Ducks <&> geese');
  await phone.pressButton('Walk options');
  await phone.pressButton(/Export GPX/);
  const content = await phone.page.waitForFunction(
    () => window.device.dialogs.sharedFiles[0]?.content,
  );
  const filePath = testInfo.outputPath('walk.gpx');
  await writeFile(filePath, await content.jsonValue());

  await phone.pressButton('Back');
  await openMyWalks(phone);
  await phone.pickFiles(() => phone.pressButton('Import GPX'), [filePath]);

  await expect(phone.getText('Private')).toBeVisible();
  const [first, second] = await waitForWalks(account, 2);
  expect([first.title, second.title]).toEqual(['Ducks <&> geese', 'Ducks <&> geese']);
  expect(Math.abs(first.distanceM / second.distanceM - 1)).toBeLessThan(0.01);
});
