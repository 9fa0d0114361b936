/** Times the report of 10 km routes, queries included. Usage: … -- [REGION.geojsonseq…] */
import { randomLcg } from 'd3-random';
import { computeAccessibilityReport } from '../../src/accessibility/reports.js';
import type { Track } from '../../src/geometry/track.js';
import { measureDurations, withImportedRegions } from '../regionBenchmark.js';
import { SAMPLE_REGION_FILE_PATH } from '../sampleRegion.js';
import { generatePath, listPathNodes, measurePathM, pickRandomItem } from './generatePath.js';
import { readPathNetwork } from './pathNetwork.js';
import { simulateRecording } from './simulateRecording.js';

const ROUTE_COUNT = 20;
const ROUTE_LENGTH_M = 10_000;
const NOISE = { sigmaM: 5, correlationSeconds: 30 };

async function generateTracks(filePath: string): Promise<Track[]> {
  const { graph, projection } = await readPathNetwork(filePath);
  const random = randomLcg(1);
  const tracks: Track[] = [];
  while (tracks.length < ROUTE_COUNT) {
    const start = pickRandomItem(graph.nodes, random);
    if (!start) throw new Error(`${filePath} has no paths`);
    const path = generatePath(start, { minLengthM: ROUTE_LENGTH_M, random });
    if (measurePathM(path) >= ROUTE_LENGTH_M) {
      const points = simulateRecording(listPathNodes(path), NOISE, random);
      tracks.push([points.map(projection.toCoordinate)]);
    }
  }
  return tracks;
}

const filePaths = process.argv.length > 2 ? process.argv.slice(2) : [SAMPLE_REGION_FILE_PATH];
await withImportedRegions(filePaths, async database => {
  for (const filePath of filePaths) {
    const durations = await measureDurations(await generateTracks(filePath), track =>
      computeAccessibilityReport(database, track),
    );
    console.log(JSON.stringify({ filePath, routeCount: ROUTE_COUNT, ...durations }));
  }
});
