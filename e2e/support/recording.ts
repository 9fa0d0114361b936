import { SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import { generateTrack, type TrackLeg } from '../../dev/tracks/generateTrack';
import { buildRouteLine } from '../../src/recording/routeLine';
import { decodeTrack, type EncodedTrack } from '../../src/utils/geometry';
import type { Backend } from './backend';
import type { Phone, PhoneOptions } from './phone';
import { findSampleRoute } from './sampleRoutes';

/** Moves the phone along legs from where it is, and advances its clock. */
export async function walkLegs(phone: Phone, legs: TrackLeg[]) {
  const position = await phone.page.evaluate(() => window.device.settings.getState().position);
  await phone.replayTrack(generateTrack(legs, { origin: position ?? undefined }));
}

export async function startWalk(phone: Phone) {
  await phone.openTab('Record');
  await phone.pressButton('Start');
  await phone.getButton('Pause').waitFor();
}

export async function finishWalk(phone: Phone) {
  await phone.pressButton('Finish');
  await phone.pressButton('Finish walk');
}

/** Ends on Save walk. */
export async function recordWalk(phone: Phone, legs: TrackLeg[]) {
  await startWalk(phone);
  await walkLegs(phone, legs);
  await finishWalk(phone);
}

export function getFigure(phone: Phone, label: 'Distance' | 'Duration' | 'Pace') {
  return phone.page.getByRole('group', { name: label }).last();
}

/** Walks a route's line at 1 m/s, between two distances along it. */
export async function walkAlongRoute(
  phone: Phone,
  route: EncodedTrack,
  fromM: number,
  toM: number,
) {
  const fixes = buildRouteLine(decodeTrack(route))
    .sections.flatMap(section => section.edges)
    .filter(({ startM }) => startM >= fromM && startM <= toM)
    .map(({ from, startM }) => ({
      ...from,
      accuracyM: 5,
      altitudeM: null,
      timestampMs: Math.round(startM * 1000),
    }));
  await phone.replayTrack(fixes);
}

/** Opens a seeded route that crosses steps, on a phone that stands at its start. */
export async function openRouteWithSteps(
  backend: Backend,
  openPhone: (options: PhoneOptions) => Promise<Phone>,
) {
  await backend.seed();
  const account = await backend.createAccount('Robin');
  const route = await findSampleRoute(account, 'park steps');
  const position = { ...SAMPLE_POSITION, lat: route.startLat, lng: route.startLng };
  const phone = await openPhone({
    account,
    settings: { position },
    initialUrl: `pramble://routes/${route.id}`,
  });
  await phone.getButton('Start this route').waitFor();
  return { phone, route };
}
