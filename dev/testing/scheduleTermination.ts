import type { FakeDevice } from '../fakes/createFakeDevice';

export interface TerminationPoint {
  /** How many changes to files complete first. */
  writeCount: number;
  /** How much of the interrupted change reaches the disk. */
  writtenRatio: number;
}

/**
 * Ends the app's process in the middle of a change to its files. From then on the process can
 * neither write nor start an upload. Returns a function that tells whether that has happened.
 */
export function scheduleTermination(device: FakeDevice, point: TerminationPoint): () => boolean {
  const { files } = device.services;
  let remainingCount = point.writeCount;

  async function runChange(applyChange: (ratio: number) => Promise<void>) {
    remainingCount -= 1;
    if (remainingCount >= 0) {
      return applyChange(1);
    }
    if (remainingCount === -1) {
      device.settings.setState({ isOnline: false });
      await applyChange(point.writtenRatio);
    }
    throw new Error('The process was terminated');
  }

  for (const method of ['writeText', 'appendText', 'importFile'] as const) {
    const write = files[method];
    files[method] = (first: string, second: string) =>
      runChange(ratio =>
        write(first, method === 'importFile' ? second : second.slice(0, second.length * ratio)),
      );
  }
  const { remove } = files;
  files.remove = path => runChange(async ratio => (ratio === 1 ? remove(path) : undefined));

  return () => remainingCount < 0;
}
