import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseTrackCsv } from './parseTrackCsv';
import { replayTrack } from './replayRecorder';
import { createTemporaryFiles } from './temporaryFiles';

/** Prints one JSON line per file. A file that cannot be read does not stop the others. */
async function replayFiles(filePaths: string[]) {
  if (filePaths.length === 0) {
    console.error('Usage: npm run track:replay -- FILE...');
    process.exitCode = 2;
  }
  const files = createTemporaryFiles();
  for (const filePath of filePaths) {
    try {
      // npm runs scripts in the package's directory; INIT_CWD is where the command was typed.
      const text = await readFile(resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
      const { statistics } = await replayTrack(files, parseTrackCsv(text));
      const distanceM = Number(statistics.distanceM.toFixed(1));
      console.log(JSON.stringify({ filePath, ...statistics, distanceM }));
    } catch (error) {
      console.error(`${filePath}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
