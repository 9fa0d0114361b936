/** Interprets OpenStreetMap tags from the point of view of someone with a pushchair. */
export type MapTags = Partial<Record<string, string>>;

/** As in map_features: `kind` is a way's `highway` value, or a barrier's or a facility's type. */
export interface MapAttributes {
  kind: string;
  tags: MapTags;
}

export const OBSTACLE_KINDS = ['steps', 'stile', 'kissingGate', 'ford'] as const;
export const SURFACE_KINDS = ['paved', 'gravel', 'grass', 'earth', 'unknown'] as const;
export const FACILITY_KINDS = [
  'playground',
  'toilets',
  'babyChanging',
  'cafe',
  'bench',
  'parking',
] as const;

export type ObstacleKind = (typeof OBSTACLE_KINDS)[number];
export type SurfaceKind = (typeof SURFACE_KINDS)[number];
export type FacilityKind = (typeof FACILITY_KINDS)[number];

const STREET_HIGHWAY_PATTERN =
  /^(trunk|primary|secondary|tertiary|residential|living_street|pedestrian)(_link)?$/;
const PATH_HIGHWAY_PATTERN =
  /^(footway|path|steps|cycleway|bridleway|track|service|unclassified|road|corridor)$/;

const SURFACE_PATTERNS: [SurfaceKind, RegExp][] = [
  ['paved', /^(paved|asphalt|chipseal|concrete|paving_stones|sett|brick|metal|wood|rubber)/],
  ['paved', /cobblestone/],
  ['gravel', /^(gravel|fine_gravel|compacted|pebblestone|shells)/],
  ['grass', /^(grass|turf|artificial_turf)/],
  ['earth', /^(dirt|earth|ground|mud|sand|clay|woodchips|unpaved)/],
];

export function isWalkable({ kind }: MapAttributes): boolean {
  return STREET_HIGHWAY_PATTERN.test(kind) || PATH_HIGHWAY_PATTERN.test(kind);
}

export function classifyObstacle({ kind, tags }: MapAttributes): ObstacleKind | null {
  if (kind === 'steps') return 'steps';
  if (kind === 'stile') return 'stile';
  if (kind === 'kissing_gate') return 'kissingGate';
  if (tags.ford !== undefined && tags.ford !== 'no') return 'ford';
  return null;
}

/** Mappers omit `surface` on streets and pavements, where paved is the documented default. */
export function classifySurface({ kind, tags: { surface, footway } }: MapAttributes): SurfaceKind {
  if (surface === undefined) {
    return STREET_HIGHWAY_PATTERN.test(kind) || footway === 'sidewalk' ? 'paved' : 'unknown';
  }
  return SURFACE_PATTERNS.find(([, pattern]) => pattern.test(surface))?.[0] ?? 'unknown';
}

/** One feature can be several facilities, such as a café with a changing table. */
export function classifyFacilities({ kind, tags }: MapAttributes): FacilityKind[] {
  if (tags.access === 'private' || tags.access === 'no') return [];
  const isKind: Record<FacilityKind, boolean> = {
    playground: kind === 'playground',
    toilets: kind === 'toilets',
    babyChanging: (tags.changing_table ?? tags.diaper) === 'yes',
    cafe: kind === 'cafe',
    bench: kind === 'bench' || kind === 'picnic',
    parking: kind === 'parking' && tags.access !== 'customers',
  };
  return FACILITY_KINDS.filter(facilityKind => isKind[facilityKind]);
}

export function parseStepCount({ step_count: stepCount = '' }: MapTags): number | null {
  return /^[1-9]\d{0,3}$/.test(stepCount) ? Number(stepCount) : null;
}

/** `ramp=yes` also describes a bicycle gutter, which a pushchair cannot use. */
export function hasPushchairRamp(tags: MapTags): boolean {
  if (tags['ramp:stroller'] === 'yes' || tags['ramp:wheelchair'] === 'yes') return true;
  return tags.ramp === 'yes' && tags['ramp:stroller'] !== 'no' && tags['ramp:bicycle'] !== 'yes';
}
