import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { findSampleRoute } from '../support/sampleRoutes';
import { scrollToText } from '../support/scroll';

for (const [name, searchText] of [
  ['obstacles', 'park steps'],
  ['masked', 'Long Bridge'],
]) {
  test(`Buggy check: ${name}`, async ({ backend, openPhone }) => {
    await backend.seed();
    const account = await backend.createAccount('Robin');
    const { id } = await findSampleRoute(account, searchText);
    const phone = await openPhone({ account, initialUrl: `pramble://routes/${id}` });
    await expect(phone.getText('Buggy check')).toBeVisible();
    await captureScreen(phone, `buggy-check-${name}-markers`);

    await scrollToText(phone, 'Surface');
    await captureScreen(phone, `buggy-check-${name}`);
  });
}
