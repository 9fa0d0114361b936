import { parseArgs } from 'node:util';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../schemas/common.js';

const USAGE =
  'Usage: map:import -- FILE.geojsonseq[.gz] --name NAME --date YYYY-MM-DD [--bounds=W,S,E,N]';

const boundsSchema = z
  .string()
  .transform(text => text.split(',').map(Number.parseFloat))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(
    ([west, south, east, north]) => west < east && south < north,
    'Expected west < east and south < north',
  );

const argumentsSchema = z.object({
  files: z.tuple([z.string()], 'Expected exactly one file'),
  name: z.string().trim().min(1),
  date: z.iso.date(),
  bounds: boundsSchema.optional(),
});

export function parseImportArguments(args: string[]): z.output<typeof argumentsSchema> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { name: { type: 'string' }, date: { type: 'string' }, bounds: { type: 'string' } },
  });
  const result = argumentsSchema.safeParse({ ...values, files: positionals });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  }
  return result.data;
}
