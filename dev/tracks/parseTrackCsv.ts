import Papa from 'papaparse';
import type { LocationFix } from '../../src/services/location';

const REQUIRED_COLUMNS = ['timestamp_ms', 'lat', 'lng', 'accuracy_m'];

/** Parses timestamp_ms,lat,lng,accuracy_m,altitude_m. A blank accuracy becomes 0 (unknown). */
export function parseTrackCsv(text: string): LocationFix[] {
  const { data: rows, meta } = Papa.parse<Record<string, string | undefined>>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: header => header.trim(),
    transform: value => value.trim(),
  });
  const missingColumns = REQUIRED_COLUMNS.filter(column => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`The CSV header lacks these columns: ${missingColumns.join(', ')}`);
  }

  return rows.map((row, rowIndex) => {
    function parseNumber(column: string): number {
      const value = row[column];
      if (!value || !Number.isFinite(Number(value))) {
        throw new Error(`Row ${rowIndex + 1}: ${column} must be a number, got "${value ?? ''}"`);
      }
      return Number(value);
    }
    return {
      timestampMs: parseNumber('timestamp_ms'),
      lat: parseNumber('lat'),
      lng: parseNumber('lng'),
      accuracyM: row.accuracy_m ? parseNumber('accuracy_m') : 0,
      altitudeM: row.altitude_m ? parseNumber('altitude_m') : null,
    };
  });
}
