import type { FakeDevice } from '../fakes/createFakeDevice';
import { generateTrack, type TrackLeg } from '../tracks/generateTrack';

/** Moves the phone along legs from where it is, and advances its clock. */
export function walkOnDevice(device: FakeDevice, legs: TrackLeg[]) {
  const origin = device.settings.getState().position!;
  generateTrack(legs, { origin })
    .slice(1)
    .forEach(fix => device.location.moveTo(fix, 1000));
}
