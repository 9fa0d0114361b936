/** A class that the app's style draws, and the zoom from which tiles contain it. */
export type DrawingRule = readonly [styleClass: string, minZoom: number];

function mapEachKey<Value>(groups: [keys: string, value: Value][]): ReadonlyMap<string, Value> {
  return new Map(groups.flatMap(([keys, value]) => keys.split(' ').map(key => [key, value])));
}

/** By `highway` value. Other values are stored for route checks but not drawn. */
export const WAY_RULES = mapEachKey<DrawingRule>([
  ['motorway trunk primary', ['major', 9]],
  ['secondary', ['secondary', 10]],
  ['tertiary motorway_link trunk_link primary_link', ['secondary', 11]],
  ['unclassified residential living_street secondary_link tertiary_link road', ['minor', 12]],
  ['pedestrian busway', ['minor', 13]],
  ['service', ['service', 14]],
  ['footway path cycleway bridleway track trail', ['path', 13]],
  ['steps', ['steps', 14]],
]);

/** By `place` value. */
export const PLACE_MIN_ZOOMS = mapEachKey([
  ['city town', 10],
  ['village suburb', 11],
  ['hamlet quarter', 13],
  ['neighbourhood', 14],
  ['locality', 15],
]);

/** By `waterway` value. */
export const WATERWAY_MIN_ZOOMS = mapEachKey([
  ['river canal', 9],
  ['stream', 13],
  ['ditch drain', 14],
]);

/** By `railway` value. */
export const RAILWAY_MIN_ZOOMS = mapEachKey([
  ['rail', 10],
  ['light_rail narrow_gauge subway preserved', 13],
]);

// The following are keyed by "key=value".

export const LANDCOVER_CLASSES = mapEachKey([
  ['leisure=park leisure=garden leisure=common leisure=dog_park', 'park'],
  ['landuse=recreation_ground landuse=village_green', 'park'],
  ['landuse=grass landuse=meadow landuse=cemetery landuse=allotments', 'grass'],
  ['natural=grassland natural=heath natural=scrub natural=wetland', 'grass'],
  ['leisure=golf_course leisure=nature_reserve amenity=grave_yard', 'grass'],
  ['natural=wood landuse=forest', 'wood'],
  ['leisure=pitch', 'pitch'],
  ['natural=beach natural=sand leisure=playground', 'sand'],
]);

export const WATER_KINDS = mapEachKey([
  ['natural=water waterway=riverbank waterway=dock landuse=reservoir landuse=basin', 'water'],
]);

export const PARK_KINDS = mapEachKey([
  ['leisure=park', 'park'],
  ['leisure=garden', 'garden'],
  ['leisure=nature_reserve', 'nature_reserve'],
  ['natural=wood landuse=forest', 'wood'],
  ['leisure=common landuse=village_green', 'common'],
  ['landuse=recreation_ground', 'recreation_ground'],
]);

export const FACILITY_KINDS = mapEachKey([
  ['amenity=toilets', 'toilets'],
  ['amenity=cafe', 'cafe'],
  ['amenity=bench', 'bench'],
  ['leisure=playground', 'playground'],
  ['amenity=parking', 'parking'],
  ['amenity=drinking_water', 'drinking_water'],
  ['leisure=picnic_table tourism=picnic_site', 'picnic'],
]);

/** The tags that the gazetteer and the route checks read. */
export const STORED_TAG_PATTERN = new RegExp(
  `^(${[
    'surface|smoothness|tracktype|bridge|tunnel|layer|level|indoor|location|foot|access',
    'wheelchair|stroller|ramp.*|step_count|incline|width|maxwidth.*|kerb|ford|footway|sidewalk',
    'conveying|service|ref|changing_table|diaper|toilets|fee|parking|population|alt_name',
    'name:(en|cy|gd|ga|sv|fi)',
    'addr:(housenumber|housename|street|place|suburb|city|postcode)',
  ].join('|')})$`,
);
