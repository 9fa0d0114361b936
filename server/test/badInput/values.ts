/** Derives inputs from a field's JSON Schema: those at and beyond its bounds, and random ones. */
import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const WRONG_TYPES = [undefined, null, true, 0, '', 'text', [], [null], { key: 'value' }];
const TEXTS = ['\0', 'a\0b', '\ud800', ' ', '%', '_', '\\', '％', `'";--`, '<b>', '\u0301', '.-'];
const NUMBERS = [
  -1,
  0.5,
  5e-324,
  1e-46,
  2 ** 15,
  2 ** 31,
  2 ** 53,
  1e39,
  -1e308,
  'NaN',
  'Infinity',
];
const TIMESTAMPS = [
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2026-02-30T00:00:00Z', '2026-05-01'],
  ...['1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59'],
];
const NON_IMAGES = [
  '',
  'text',
  '\xff\xd8\xff\xe0',
  '\x89PNG\r\n\x1a\n',
  '<svg width="9" height="9"/>',
];

const encodeCursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');

// The schema says only "string" for these.
const valuesByFieldName = {
  cursor: [
    ...[null, {}, [], [null, null]],
    ...TIMESTAMPS.map(timestamp => [timestamp, UNKNOWN_ID]),
    ...NUMBERS.flatMap(number => [
      [number, UNKNOWN_ID, 1000],
      [0, UNKNOWN_ID, number],
      [number, 'Maya', UNKNOWN_ID],
    ]),
    [0, 'a\0b', UNKNOWN_ID],
  ].map(encodeCursor),
  polyline: ['?', '??', '~~~~~~~~~~~~', '_p~iF~ps|U_', '😀😀'],
};

function listStrings({ format, maxLength = 300 }, knownIds) {
  if (format === 'uuid') {
    return [UNKNOWN_ID, UNKNOWN_ID.slice(1), ...knownIds];
  }
  if (format === 'date-time') {
    return TIMESTAMPS;
  }
  if (format === 'binary') {
    return NON_IMAGES.map(content => Buffer.from(content, 'latin1'));
  }
  // NFC turns U+FB2C into three code points.
  const longTexts = ['😀', '\ufb2c', 'a'].map(character => character.repeat(maxLength));
  return [...TEXTS, ...longTexts, '😀'.repeat(maxLength + 1)];
}

function listNumbers({ minimum = 0, maximum = 0 }) {
  return [...NUMBERS, minimum - 1, minimum, maximum, maximum + 1];
}

function listArrays({ items, maxItems = 100 }, knownIds) {
  const itemValues = listTypedValues(items, knownIds);
  return [...itemValues.map(item => [item]), Array(maxItems + 1).fill(itemValues.at(-1))];
}

/** Each property takes each of its values, while the others are 0. */
function listObjects({ properties }, knownIds) {
  const zeroes = Object.fromEntries(Object.keys(properties).map(name => [name, 0]));
  return Object.entries(properties).flatMap(([name, schema]) =>
    listTypedValues(schema, knownIds).map(value => ({ ...zeroes, [name]: value })),
  );
}

const generatorsByType = {
  string: listStrings,
  number: listNumbers,
  integer: listNumbers,
  array: listArrays,
  object: listObjects,
  boolean: () => [true, false],
  null: () => [null],
};

function listTypedValues(schema, knownIds) {
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  return (
    alternatives?.flatMap(alternative => listTypedValues(alternative, knownIds)) ??
    schema.enum ??
    [schema.type ?? []].flat().flatMap(type => generatorsByType[type](schema, knownIds))
  );
}

/** `knownIds` are those of real rows of every kind, so that handlers get past their lookups. */
export function listBoundaryValues({ name, schema }, knownIds) {
  return [...WRONG_TYPES, ...listTypedValues(schema, knownIds), ...(valuesByFieldName[name] ?? [])];
}

/** Mostly valid values, because one invalid field keeps the whole request from the handler. */
export function createValueArbitrary({ schema }, knownIds) {
  const types = [schema.type].flat();
  const { minimum: min, maximum: max, maxLength } = schema;
  if (types.includes('number')) {
    return fc.double({ min, max, noNaN: true });
  }
  if (types.includes('integer')) {
    return fc.integer({ min, max });
  }
  if (types.includes('string') && !schema.enum && !schema.format) {
    return fc.oneof(fc.string({ maxLength }), fc.string({ unit: 'binary', maxLength }));
  }
  return fc.constantFrom(...listTypedValues(schema, knownIds));
}
