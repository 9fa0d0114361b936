import { SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { startWalk, walkLegs } from '../support/recording';

test('a walk outside street-level coverage', async ({ backend, openPhone }) => {
  const account = await backend.createAccount('Maya');
  const position = { ...SAMPLE_POSITION, lat: 52.05684, lng: -2.71482 };
  const phone = await openPhone({ account, settings: { position } });
  await startWalk(phone);
  await walkLegs(phone, [
    { seconds: 90, headingDegrees: 20 },
    { seconds: 70, headingDegrees: 110 },
  ]);
  await expect(phone.getText('Street detail is unavailable here')).toBeVisible();
  await captureScreen(phone, 'map-without-detail');
});
