import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { formatPostcode, parsePostcode } from './parsePostcode.js';

const BATCH_SIZE = 10_000;
/** Code-Point's positional quality indicator for a postcode without coordinates. */
const UNLOCATED_QUALITY = '90';
const GRID_METRES_PATTERN = /^\d{1,7}$/;

interface GridPostcode {
  code: string;
  easting: number;
  northing: number;
}

export interface PostcodeImportResult {
  importedCount: number;
  unlocatedCount: number;
}

function parseRecord([text = '', , easting = '', northing = '']: string[]): GridPostcode | null {
  const postcode = parsePostcode(text);
  const hasPosition = GRID_METRES_PATTERN.test(easting) && GRID_METRES_PATTERN.test(northing);
  return postcode?.inward.length === 3 && hasPosition
    ? { code: formatPostcode(postcode), easting: Number(easting), northing: Number(northing) }
    : null;
}

async function insertBatch(transaction: Database, batch: GridPostcode[]): Promise<void> {
  await sql`
    INSERT INTO postcodes (code, lat, lng)
    SELECT code, ST_Y(point), ST_X(point)
    FROM json_to_recordset(${JSON.stringify(batch)}) AS batch (code text, easting int, northing int),
      ST_Transform(ST_Point(easting, northing, 27700), 4326) AS point
  `.execute(transaction);
}

async function importFile(transaction: Database, filePath: string, result: PostcodeImportResult) {
  const batch: GridPostcode[] = [];
  let recordCount = 0;
  const parser = parse({ bom: true, skipEmptyLines: true });
  await pipeline(createReadStream(filePath), parser, async (records: AsyncIterable<string[]>) => {
    for await (const record of records) {
      recordCount += 1;
      if (record[1] === UNLOCATED_QUALITY) {
        result.unlocatedCount += 1;
        continue;
      }
      const postcode = parseRecord(record);
      if (!postcode) {
        throw new Error(`${filePath}: record ${recordCount} is not in Code-Point Open's layout`);
      }
      result.importedCount += 1;
      if (batch.push(postcode) === BATCH_SIZE) await insertBatch(transaction, batch.splice(0));
    }
  });
  await insertBatch(transaction, batch);
}

/** Replaces the Code-Point postcodes with those in `filePaths`. A failure keeps the previous ones. */
export function importPostcodes(
  database: Database,
  filePaths: string[],
  onProgress?: (result: PostcodeImportResult) => void,
): Promise<PostcodeImportResult> {
  return database.transaction().execute(async transaction => {
    const result = { importedCount: 0, unlocatedCount: 0 };
    await transaction.deleteFrom('postcodes').where('regionId', 'is', null).execute();
    for (const filePath of filePaths) {
      await importFile(transaction, filePath, result);
      onProgress?.(result);
    }
    if (result.importedCount === 0) throw new Error('The input contains no located postcodes');
    await sql`ANALYZE postcodes`.execute(transaction);
    return result;
  });
}
