import { randomUUID } from 'node:crypto';
import { SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import { offsetCoordinate } from '../../dev/tracks/generateTrack';
import { encodeTrack } from '../../src/utils/geometry';
import type { Account } from './backend';
import type { Phone } from './phone';

const THUMB_WIDTH = 20;

/** Saves a straight walk from `start` and publishes it with both ends public. */
export async function publishRoute(
  { api }: Account,
  { start = SAMPLE_POSITION, distanceM = 2000, ...attributes } = {},
) {
  const points = Array.from({ length: 21 }, (_, index) =>
    offsetCoordinate(start, 0, (distanceM * index) / 20),
  );
  const walk = await api.post('/walks', {
    body: {
      ...encodeTrack([points]),
      id: randomUUID(),
      title: 'Morning walk',
      startedAt: new Date(Date.now() - 3_600_000).toISOString(),
      endedAt: new Date().toISOString(),
      movingSeconds: distanceM,
      distanceM,
    },
  });
  return api.post('/routes', {
    body: {
      id: randomUUID(),
      sourceWalkId: walk.id,
      name: 'Harbour path',
      areaName: 'Kaisaniemi',
      buggyFriendly: true,
      stepFree: true,
      surface: 'paved',
      difficulty: 'easy',
      isStartPublic: true,
      isEndPublic: true,
      ...attributes,
    },
  });
}

export function getRouteItem({ page }: Phone, name: string) {
  return page.getByTestId('route-list-item').filter({ hasText: name, visible: true });
}

export async function openRoute(phone: Phone, name: string) {
  await getRouteItem(phone, name).getByText(name).click();
  await phone.getButton('Route options').waitFor();
}

export async function toggleChip({ page }: Phone, name: string) {
  await page.getByRole('checkbox', { name, exact: true }).last().click();
}

/** Drags one of the Filters sheet's sliders, whose scale ends at 20 km. */
export async function dragDistanceSlider({ page }: Phone, name: string, distanceKm: number) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(
    x + THUMB_WIDTH / 2 + ((width - THUMB_WIDTH) * distanceKm) / 20,
    y + height / 2,
    { steps: 4 },
  );
  await page.mouse.up();
}
