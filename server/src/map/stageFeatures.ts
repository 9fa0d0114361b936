import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { classifyFeature } from './classifyFeature.js';
import type { OsmFeature } from './readOsmFeatures.js';
import { STORED_TAG_PATTERN } from './tagRules.js';

const BATCH_ROW_COUNT = 2000;
const PROGRESS_INTERVAL = 25_000;

export type FeatureSource = Iterable<OsmFeature> | AsyncIterable<OsmFeature>;

function convertToRows(feature: OsmFeature): object[] {
  const { geometry, properties } = feature;
  const tags = Object.entries(properties).filter(([key]) => STORED_TAG_PATTERN.test(key));
  return classifyFeature(feature).map(({ layer, kind, styleClass, minZoom, isPoint }) => ({
    layer,
    kind,
    style_class: styleClass ?? kind,
    min_zoom: minZoom,
    is_point: isPoint,
    // A building's name and address are in its "address" row.
    ...(layer !== 'building' && { name: properties.name, tags: Object.fromEntries(tags) }),
    geometry,
  }));
}

async function insertRows(transaction: Database, rows: object[]): Promise<void> {
  await sql`
    INSERT INTO staged_features
    SELECT layer, kind, style_class, name, min_zoom, coalesce(tags, '{}'),
      CASE WHEN is_point THEN ST_PointOnSurface(ST_GeomFromGeoJSON(geometry))
        ELSE ST_GeomFromGeoJSON(geometry) END
    FROM json_to_recordset(${JSON.stringify(rows)}) AS source (
      layer text, kind text, style_class text, name text, min_zoom smallint, tags jsonb,
      is_point boolean, geometry text
    )`.execute(transaction);
}

/** Fills the temporary table staged_features, holding one batch in memory at a time. */
export async function stageFeatures(
  transaction: Database,
  features: FeatureSource,
  onProgress: (featureCount: number) => void,
): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE staged_features (
      layer text, kind text, style_class text, name text, min_zoom smallint, tags jsonb,
      geometry geometry
    ) ON COMMIT DROP`.execute(transaction);
  let rows: object[] = [];
  let featureCount = 0;
  for await (const feature of features) {
    featureCount += 1;
    rows.push(...convertToRows(feature));
    if (rows.length >= BATCH_ROW_COUNT) {
      await insertRows(transaction, rows);
      rows = [];
    }
    if (featureCount % PROGRESS_INTERVAL === 0) {
      onProgress(featureCount);
    }
  }
  await insertRows(transaction, rows);
  onProgress(featureCount);
  await sql`ANALYZE staged_features`.execute(transaction);
}
