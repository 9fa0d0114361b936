import { writeFile } from 'node:fs/promises';
import { SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import { createSampleWalk } from '../../dev/tracks/sampleWalk';
import { captureLoadingAndError } from '../support/captureLoadingAndError';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { finishWalk, recordWalk, startWalk } from '../support/recording';
import { publishRoute } from '../support/routes';
import { scrollToText } from '../support/scroll';
import {
  addPhotos,
  chooseAttributes,
  dragCropHandle,
  openMyWalks,
  SAMPLE_PHOTO_PATHS,
  saveWalkAs,
  toggleSwitch,
} from '../support/walks';

const LONGEST_TITLE = 'The very long way round the gardens with both twins asleep!!';
/** A 540 m square that never leaves the privacy zone around its start. */
const FULLY_MASKED_LEGS = [0, 90, 180, 270].map(headingDegrees => ({
  seconds: 135,
  headingDegrees,
}));

async function recordSampleWalk(phone: Phone) {
  await startWalk(phone);
  await phone.replayTrack(createSampleWalk());
  await finishWalk(phone);
}

test('Save walk', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Maya') });
  await recordSampleWalk(phone);
  await captureScreen(phone, 'save-walk');

  await phone.pressButton('Crop the start or end');
  await dragCropHandle(phone, 'end', 0.8);
  await captureScreen(phone, 'save-walk-crop');

  await phone.pressButton('Undo crop');
  await addPhotos(phone, SAMPLE_PHOTO_PATHS);
  await toggleSwitch(phone, 'Publish as route');
  await phone.pressButton('Save');
  await scrollToText(phone, 'Photos', 'start');
  await captureScreen(phone, 'save-walk-invalid');

  await chooseAttributes(phone);
  await toggleSwitch(phone, 'Post to feed');
  await scrollToText(phone, 'Share it', 'start');
  await captureScreen(phone, 'save-walk-publish');

  await phone.page.getByRole('checkbox', { name: 'Share photo 2' }).click();
  await scrollToText(phone, 'Photos to share', 'start');
  await captureScreen(phone, 'save-walk-post');
});

test('Walk detail and its editors', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await backend.createAccount('Maya') });
  await recordSampleWalk(phone);
  await phone.fillField('Note', 'Asleep before the bandstand. Bring bread for the ducks.');
  await addPhotos(phone, SAMPLE_PHOTO_PATHS);
  await chooseAttributes(phone);
  await saveWalkAs(phone, 'Morning nap lap');
  await expect(phone.getText('waiting to upload')).toBeHidden();
  await captureScreen(phone, 'walk');

  await phone.pressButton('Open full-screen map');
  await captureScreen(phone, 'walk-map');

  await phone.pressButton('Back');
  await phone.pressButton('Open full-screen map');
  await captureScreen(phone, 'walk-map');

  await phone.pressButton('Back');
  await scrollToText(phone, 'What others see', 'start');
  await captureScreen(phone, 'walk-others-view');

  await phone.pressButton('Publish as route');
  await captureScreen(phone, 'publish-route');

  await phone.pressButton('Close');
  await phone.pressButton('Walk options');
  await captureScreen(phone, 'walk-menu');

  await phone.pressButton('Edit walk');
  await captureScreen(phone, 'edit-walk');
});

test('My walks and upload states', async ({ backend, openPhone }, testInfo) => {
  const account = await backend.createAccount('Maya');
  const user = await account.api.patch('/me', { body: { units: 'mi' } });
  const phone = await openPhone({ account: { ...account, user } });
  await openMyWalks(phone);
  const filePath = testInfo.outputPath('park.kml');
  await writeFile(filePath, '<kml/>');
  await phone.pickFiles(() => phone.pressButton('Import GPX'), [filePath]);
  await captureScreen(phone, 'my-walks-empty');

  await phone.pressButton('Record a walk');
  await recordWalk(phone, FULLY_MASKED_LEGS);
  await chooseAttributes(phone);
  await toggleSwitch(phone, 'Publish as route');
  await saveWalkAs(phone, 'Round the block');
  await expect(phone.getText('not uploaded')).toBeVisible();
  await scrollToText(phone, 'What others see', 'start');
  await captureScreen(phone, 'walk-route-refused');

  await phone.pressButton('Back');
  await phone.updateSettings({ isOnline: false });
  await phone.updateSettings({ position: SAMPLE_POSITION });
  await recordSampleWalk(phone);
  await saveWalkAs(phone, LONGEST_TITLE);
  await captureScreen(phone, 'walk-queued');

  await phone.pressButton('Back');
  await openMyWalks(phone);
  await captureScreen(phone, 'my-walks-offline');
});

test('a walk that is deleted on another phone', async ({ backend, openPhone }) => {
  const account = await backend.createAccount('Maya');
  await publishRoute(account);
  const [{ id }] = (await account.api.get('/walks')).items;
  const phone = await openPhone({ account });
  await captureLoadingAndError(phone, 'my-walks', /^\/walks$/, () => openMyWalks(phone));
  await phone.getButton(/Morning walk/).waitFor();

  await account.api.delete('/walks/{id}', { path: { id } });
  await captureLoadingAndError(phone, 'walk', /^\/walks\/[\w-]+$/, () =>
    phone.pressButton(/Morning walk/),
  );
  await phone.getText('This walk has been deleted.').waitFor();
  await captureScreen(phone, 'walk-removed');
});
