import { createReadStream } from 'node:fs';
import { pipeline, PassThrough } from 'node:stream';
import { createGunzip } from 'node:zlib';
import splitLines from 'split2';
import { z } from 'zod';

const RECORD_SEPARATOR = '\u001e';

const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);
const ring = z.array(position).min(4);

const osmFeatureSchema = z.object({
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: position }),
    z.object({ type: z.literal('LineString'), coordinates: z.array(position).min(2) }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ring)) }),
  ]),
  properties: z.record(z.string(), z.string()),
});

/** A feature as `osmium export` writes it. A closed way appears as both a line and an area. */
export type OsmFeature = z.infer<typeof osmFeatureSchema>;

function parseLine(line: string, location: string): OsmFeature {
  try {
    return osmFeatureSchema.parse(JSON.parse(line.replace(RECORD_SEPARATOR, '')));
  } catch (cause) {
    throw new Error(`${location} is not a feature written by "osmium export -f geojsonseq"`, {
      cause,
    });
  }
}

/** Streams a GeoJSON text sequence. A `filePath` that ends in ".gz" is decompressed. */
export async function* readOsmFeatures(filePath: string): AsyncGenerator<OsmFeature> {
  const decompress = filePath.endsWith('.gz') ? createGunzip() : new PassThrough();
  // An error at any stage destroys the last stream, so the loop throws it.
  const lines = pipeline(createReadStream(filePath), decompress, splitLines(), () => {});
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber += 1;
    yield parseLine(line, `Line ${lineNumber} of ${filePath}`);
  }
}
