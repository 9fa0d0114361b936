import type { OsmFeature } from './readOsmFeatures.js';
import * as rules from './tagRules.js';
import { DETAIL_ZOOM_RANGE } from './tileGrid.js';

type Tags = OsmFeature['properties'];

export interface Classification {
  layer: string;
  kind: string;
  /** Null for a feature that is not drawn. */
  minZoom: number | null;
  /** Defaults to `kind`. */
  styleClass?: string;
  /** Stores a point on the area instead of the area. */
  isPoint?: boolean;
}

const { minzoom: MIN_ZOOM, maxzoom: MAX_ZOOM } = DETAIL_ZOOM_RANGE;
const MIN_AREA_SIZE_PX = 3;
const MIN_LABELLED_AREA_SIZE_PX = 70;
const POINT_PARK_MIN_ZOOM = 16;

function findByTag(table: ReadonlyMap<string, string>, tags: Tags): string | undefined {
  return Object.entries(tags)
    .map(([key, value]) => table.get(`${key}=${value}`))
    .find(result => result !== undefined);
}

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function isPrivate(tags: Tags): boolean {
  return tags.access === 'private' || tags.access === 'no';
}

function isOutOfSight(tags: Tags): boolean {
  return isSet(tags.indoor) || tags.tunnel === 'yes' || tags.tunnel === 'culvert';
}

/** Returns the zoom at which the area's bounding box measures `sizePx`. */
function computeZoomForSize(polygons: [number, number][][][], sizePx: number): number {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of polygons.flat(2)) {
    [west, east] = [Math.min(west, lng), Math.max(east, lng)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  const mercatorHeight = (north - south) / Math.cos((north * Math.PI) / 180);
  const worldFraction = Math.sqrt((east - west) * mercatorHeight) / 360;
  return Math.min(18, Math.max(MIN_ZOOM, Math.round(Math.log2(sizePx / 512 / worldFraction))));
}

function classifyWay(kind: string, tags: Tags): Classification {
  const [styleClass, minZoom] = rules.WAY_RULES.get(kind) ?? [kind, null];
  const way = { layer: 'way', kind, styleClass, minZoom };
  // Short underpasses keep a path or a road continuous; deeper tunnels are not on the surface.
  if (isSet(tags.indoor) || (tags.tunnel === 'yes' && Number(tags.layer) < -1)) {
    return { ...way, minZoom: null };
  }
  const isPavement = ['sidewalk', 'crossing'].includes(tags.footway ?? tags.cycleway ?? '');
  return styleClass === 'path' && (isPavement || isPrivate(tags))
    ? { ...way, styleClass: 'pavement', minZoom: MAX_ZOOM }
    : way;
}

function* classifyLine(tags: Tags): Generator<Classification> {
  const { highway, waterway = '', railway = '' } = tags;
  if (highway !== undefined) {
    yield classifyWay(highway, tags);
  }
  if (tags.natural === 'coastline') {
    yield { layer: 'coastline', kind: 'coastline', minZoom: null };
  }
  const waterwayMinZoom = rules.WATERWAY_MIN_ZOOMS.get(waterway);
  if (waterwayMinZoom !== undefined && !isOutOfSight(tags)) {
    yield { layer: 'waterway', kind: waterway, minZoom: waterwayMinZoom };
  }
  const railwayMinZoom = rules.RAILWAY_MIN_ZOOMS.get(railway);
  if (railwayMinZoom !== undefined && !isOutOfSight(tags)) {
    yield { layer: 'railway', kind: railway, minZoom: tags.service ? MAX_ZOOM : railwayMinZoom };
  }
}

function* classifyArea(tags: Tags, minZoom: number): Generator<Classification> {
  const landcoverClass = findByTag(rules.LANDCOVER_CLASSES, tags);
  if (findByTag(rules.WATER_KINDS, tags)) {
    yield { layer: 'water', kind: 'water', minZoom };
  } else if (landcoverClass) {
    yield { layer: 'landcover', kind: landcoverClass, minZoom };
  } else if (tags.highway === 'pedestrian' && !isOutOfSight(tags)) {
    yield { layer: 'landcover', kind: 'plaza', minZoom: MAX_ZOOM };
  }
  if (isSet(tags.building) && tags.location !== 'underground') {
    yield { layer: 'building', kind: 'building', minZoom: MAX_ZOOM };
  }
}

function* classifyNode(tags: Tags): Generator<Classification> {
  const kinds = [tags.barrier, isSet(tags.ford) && 'ford', tags.highway === 'steps' && 'steps'];
  for (const kind of kinds) {
    if (kind) {
      yield { layer: 'barrier', kind, minZoom: null };
    }
  }
}

/** Things that are mapped as either a node or an area, and stored as a point. */
function* classifySite(tags: Tags, labelMinZoom: number): Generator<Classification> {
  const facilityKind = findByTag(rules.FACILITY_KINDS, tags);
  if (facilityKind) {
    const minZoom = isPrivate(tags) ? null : MAX_ZOOM;
    yield { layer: 'facility', kind: facilityKind, minZoom, isPoint: true };
  }
  const { name, place = '' } = tags;
  const placeMinZoom = rules.PLACE_MIN_ZOOMS.get(place);
  if (name && placeMinZoom !== undefined) {
    yield { layer: 'place', kind: place, minZoom: placeMinZoom, isPoint: true };
  }
  const parkKind = findByTag(rules.PARK_KINDS, tags);
  if (name && parkKind) {
    yield { layer: 'park', kind: parkKind, minZoom: labelMinZoom, isPoint: true };
  }
  if (tags['addr:housenumber'] ?? tags['addr:housename'] ?? tags['addr:postcode']) {
    yield { layer: 'address', kind: 'address', minZoom: null, isPoint: true };
  }
}

/** Returns one entry for each row that the feature becomes; a café with an address has two. */
export function classifyFeature({ geometry, properties: tags }: OsmFeature): Classification[] {
  switch (geometry.type) {
    case 'Point':
      return [...classifyNode(tags), ...classifySite(tags, POINT_PARK_MIN_ZOOM)];
    case 'LineString':
      return [...classifyLine(tags)];
    case 'MultiPolygon':
      return [
        ...classifyArea(tags, computeZoomForSize(geometry.coordinates, MIN_AREA_SIZE_PX)),
        ...classifySite(tags, computeZoomForSize(geometry.coordinates, MIN_LABELLED_AREA_SIZE_PX)),
      ];
  }
}
