import { generateTrack } from '../../dev/tracks/generateTrack';
import { createLocationWatcher } from './locationWatcher';

const [FIX] = generateTrack([]);

function createWatcher() {
  const stopWatch = jest.fn();
  const watchPosition = jest.fn(() => stopWatch);
  const emitFix = fix => watchPosition.mock.lastCall[0](fix);
  return { watcher: createLocationWatcher({ watchPosition }), watchPosition, stopWatch, emitFix };
}

it('shares one device watch between subscribers', () => {
  const { watcher, watchPosition } = createWatcher();
  watcher.subscribe();
  watcher.subscribe();
  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('keeps watching while a subscriber remains', () => {
  const { watcher, stopWatch } = createWatcher();
  watcher.subscribe();
  watcher.subscribe()();
  expect(stopWatch).not.toHaveBeenCalled();
});

it('stops watching when the last subscriber leaves', () => {
  const { watcher, stopWatch } = createWatcher();
  watcher.subscribe()();
  expect(stopWatch).toHaveBeenCalledTimes(1);
});

it('starts no watch on a restart without subscribers', () => {
  const { watcher, watchPosition } = createWatcher();
  watcher.restart();
  expect(watchPosition).not.toHaveBeenCalled();
});

it.each([{ lat: 0, lng: 0 }, { accuracyM: 0 }, { accuracyM: -1 }, { lat: NaN }, { lng: 181 }])(
  'drops a fix with %p',
  fields => {
    const { watcher, emitFix } = createWatcher();
    const onFix = jest.fn();
    watcher.subscribe(onFix);
    emitFix({ ...FIX, ...fields });
    expect(onFix).not.toHaveBeenCalled();
  },
);
