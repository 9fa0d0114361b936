import { generateTrack, type TrackLeg } from '../../dev/tracks/generateTrack';
import type { Phone } from './phone';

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
