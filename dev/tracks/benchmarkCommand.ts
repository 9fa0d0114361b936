import { setImmediate } from 'node:timers/promises';
import { generateTrack, TRACK_START_TIME_MS } from './generateTrack';
import { launchReplayRecorder } from './replayRecorder';
import { createTemporaryFiles } from './temporaryFiles';

const HOUR_COUNT = 6;
const SECONDS_PER_HOUR = 3600;
const RUN_COUNT = 5;

const fixes = generateTrack([{ seconds: HOUR_COUNT * SECONDS_PER_HOUR, speedMPerS: 1.2 }], {
  noiseM: 1,
});

/** Records a long walk, abandons the recorder as a crash would, and restores the walk. */
async function measureRun() {
  const files = createTemporaryFiles();
  const { recorder, emitFixes } = await launchReplayRecorder(files, TRACK_START_TIME_MS);
  recorder.start(null);
  const microsecondsPerFixByHour: number[] = [];
  for (let hour = 0; hour < HOUR_COUNT; hour += 1) {
    const startMs = performance.now();
    for (const fix of fixes.slice(hour * SECONDS_PER_HOUR, (hour + 1) * SECONDS_PER_HOUR)) {
      emitFixes([fix]);
      await setImmediate();
    }
    microsecondsPerFixByHour.push(((performance.now() - startMs) * 1000) / SECONDS_PER_HOUR);
  }
  await recorder.dispose();

  const restoreStartMs = performance.now();
  const restored = await launchReplayRecorder(files, TRACK_START_TIME_MS);
  const restoreMs = performance.now() - restoreStartMs;
  const pointCount = restored.recorder.getTrail().flat().length;
  return { microsecondsPerFixByHour, restoreMs, pointCount };
}

function formatMedian(values: number[]): string | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)]?.toFixed(1);
}

async function runBenchmark() {
  const runs = [];
  for (let index = 0; index < RUN_COUNT; index += 1) {
    runs.push(await measureRun());
  }
  console.log(`${HOUR_COUNT}-hour walk, ${fixes.length} fixes, median of ${RUN_COUNT} runs`);
  for (let hour = 0; hour < HOUR_COUNT; hour += 1) {
    const costs = runs.map(run => run.microsecondsPerFixByHour[hour] ?? NaN);
    console.log(`Hour ${hour + 1}: ${formatMedian(costs)} µs per fix`);
  }
  const restoreMs = formatMedian(runs.map(run => run.restoreMs));
  console.log(`Restore: ${restoreMs} ms for ${runs[0]?.pointCount} points`);
}

void runBenchmark();
