import { sql } from 'kysely';
import { z } from 'zod';
import { compileOnce, type Operands } from '../../database/compileOnce.js';
import type { Database } from '../../database/connection.js';
import { asPreparedStatement } from '../../database/preparedStatements.js';
import type { ViewerContext } from '../../http/defineOperation.js';
import { SerializedJson } from '../../http/serializedJson.js';
import { limits } from '../../limits.js';
import { idSchema } from '../../schemas/common.js';
import { createPageQuerySchema, toPage } from '../../schemas/pagination.js';
import { coordinateQuerySchema, createQueryNumberSchema } from '../../schemas/query.js';
import {
  matchesFilters,
  routeFiltersSchema,
  toFilterValues,
  type FilterValues,
} from './filters.js';
import { routeSummarySchema, selectRouteSummary } from './summary.js';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const radiusSchema = z.number().min(1).max(limits.routeRadiusM.expanded);

/** The last row's projected distance and ID, and the radius that the first page used. */
const cursorSchema = z.tuple([z.number().min(0), idSchema, radiusSchema]);

export const routeSearchSchema = z.object({
  ...coordinateQuerySchema.shape,
  radius: createQueryNumberSchema(radiusSchema)
    .optional()
    .meta({ description: 'In metres. Without it: 10 km, or 50 km when that finds nothing.' }),
  ...routeFiltersSchema.shape,
  ...createPageQuerySchema(cursorSchema).shape,
});

export const routeSearchPageSchema = z
  .object({
    items: z.array(routeSummarySchema),
    nextCursor: z.string().nullable(),
    radiusM: z.number().meta({ description: 'The radius that was searched.' }),
  })
  .meta({ id: 'RouteSearchPage' });

type RouteSearch = z.infer<typeof routeSearchSchema>;
type RouteSearchPage = z.infer<typeof routeSearchPageSchema>;

/** Each item is the JSON text of a route summary. */
type SerializedItemPage = Omit<RouteSearchPage, 'items'> & { items: string[] };

type SearchValues = FilterValues & {
  lat: number;
  lng: number;
  projectedRadius: number;
  lastDistance: number;
  lastId: string;
  rowCount: number;
};

function selectNearestRoutes(
  database: Database,
  values: Operands<SearchValues>,
  searchText?: string,
) {
  const origin = sql`(SELECT project_to_mercator(${values.lat}, ${values.lng}))`;
  const distance = sql<number>`routes.start_position <-> ${origin}`;

  // The index orders by distance alone. WITH TIES keeps every route that shares the last start, so
  // that the outer query can order them by ID.
  const nearestRoutes = database
    .selectFrom('routes')
    .select(['id', distance.as('distance')])
    .where(sql<boolean>`routes.start_position <@ circle(${origin}, ${values.projectedRadius})`)
    .where(sql<boolean>`(${distance}, routes.id) > (${values.lastDistance}, ${values.lastId})`)
    .where(matchesFilters(values, searchText))
    .orderBy('distance')
    .modifyEnd(sql`FETCH FIRST ${values.rowCount} ROWS WITH TIES`);
  return database
    .selectFrom(nearestRoutes.as('nearest'))
    .innerJoin('routes', 'routes.id', 'nearest.id')
    .select([
      'nearest.id',
      'distance',
      sql<string>`${selectRouteSummary(values.viewerId)}::text`.as('json'),
    ])
    .orderBy('distance')
    .orderBy('nearest.id')
    .limit(values.rowCount);
}

const listNearestRoutes = compileOnce((database, values: Operands<SearchValues>) =>
  selectNearestRoutes(database, values).modifyEnd(asPreparedStatement),
);

async function searchWithinRadius(
  { database, viewerId }: ViewerContext,
  search: RouteSearch,
  radiusM: number,
): Promise<SerializedItemPage> {
  const { lat, lng, limit, cursor: [lastDistance, lastId] = [0, NIL_ID] } = search;
  const values: SearchValues = {
    ...toFilterValues(viewerId, search),
    lat,
    lng,
    projectedRadius: radiusM / Math.cos((lat * Math.PI) / 180),
    lastDistance,
    lastId,
    rowCount: limit + 1,
  };
  // Search text is planned each time: a rare word is found faster through the trigram index.
  const rows = await (search.q
    ? selectNearestRoutes(database, values, search.q).execute()
    : listNearestRoutes(database, values));
  const page = toPage(
    rows,
    limit,
    row => [row.distance, row.id, radiusM],
    row => row.json,
  );
  return { ...page, radiusM };
}

function serializePage({ items, nextCursor, radiusM }: SerializedItemPage): string {
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)},"radiusM":${radiusM}}`;
}

/** Matching routes, nearest start first. */
export async function searchRoutes(
  context: ViewerContext,
  search: RouteSearch,
): Promise<SerializedJson<RouteSearchPage>> {
  const fixedRadiusM = search.cursor?.[2] ?? search.radius;
  let page = await searchWithinRadius(context, search, fixedRadiusM ?? limits.routeRadiusM.default);
  if (page.items.length === 0 && fixedRadiusM === undefined) {
    page = await searchWithinRadius(context, search, limits.routeRadiusM.expanded);
  }
  return new SerializedJson(serializePage(page));
}
