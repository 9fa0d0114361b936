import { randomUUID } from 'node:crypto';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { findSampleRoute } from './support/sampleRoutes';

/** Saves a walk along a seeded route that crosses steps. */
async function saveWalkOverSteps(backend: Backend) {
  await backend.seed();
  const account = await backend.createAccount('Robin');
  const { polyline, segmentStarts, distanceM } = await findSampleRoute(account, 'park steps');
  const times = { startedAt: '2026-05-01T09:00:00Z', endedAt: '2026-05-01T09:30:00Z' };
  const walk = { id: randomUUID(), title: 'Up the hill', movingSeconds: 1800, ...times };
  await account.api.post('/walks', { body: { ...walk, polyline, segmentStarts, distanceM } });
  return account;
}

test('steps on a route marked step-free reach its publisher, its card and its detail', async ({
  backend,
  openPhone,
}) => {
  const publisher = await openPhone({ account: await saveWalkOverSteps(backend) });
  await publisher.openTab('Profile');
  await publisher.pressButton(/My walks/);
  await publisher.pressButton(/Up the hill/);
  await publisher.pressButton('Publish as route');
  for (const [group, choice] of [
    ['Buggy-friendly', 'No'],
    ['Step-free', 'Yes'],
    ['Surface', 'Paved'],
    ['Difficulty', 'Easy'],
  ]) {
    await publisher.page.getByRole('radiogroup', { name: group }).getByText(choice).click();
  }
  await expect(
    publisher.getText(/marked this route step-free, but the map shows steps/),
  ).toBeVisible();
  const published = publisher.page.waitForResponse(/\/routes$/);
  await publisher.pressButton('Publish route');
  await published;

  const reader = await openPhone({ account: await backend.createAccount('Sam') });
  await reader.page.getByRole('searchbox').fill('Up the hill');
  await expect(reader.getText('Map shows steps')).toBeVisible();
  await reader.getText('Up the hill').click();
  await expect(reader.getText('The map shows steps')).toBeVisible();
  await expect(reader.getText(/km not checked: hidden for privacy/)).toBeVisible();
});

test('a clear route shows its surfaces, its facilities and the date of the map', async ({
  backend,
  openPhone,
}) => {
  await backend.seed();
  const account = await backend.createAccount('Robin');
  const { id } = await findSampleRoute(account, 'Swings and back');
  const phone = await openPhone({ account, initialUrl: `pramble://routes/${id}` });

  await expect(phone.getText('No obstacles mapped')).toBeVisible();
  await expect(phone.getText(/^Paved \d+%$/)).toBeVisible();
  await expect(phone.getText(/^Playground\s*At /)).not.toHaveCount(0);
  await expect(phone.getText(/OpenStreetMap data from 21 April 2019/)).toBeVisible();
});
