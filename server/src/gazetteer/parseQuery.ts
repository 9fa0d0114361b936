import { parsePostcode, type Postcode } from './parsePostcode.js';
import { splitWords } from './searchKeys.js';

const MAX_QUALIFIER_WORD_COUNT = 4;
const HOUSE_NUMBER_PATTERN = /^\d+[a-z]?$/;
const FLAT_PREFIX_PATTERN = /^\s*(flat|apartment|apt) \w{1,4}\b[\s,]*/i;
const COUNTRY_SUFFIX_PATTERN = /[\s,]+(uk|gb|united kingdom)\W*$/i;
/** A whole postcode anywhere in the text, or a partial one at its end. */
const POSTCODE_PATTERNS = [
  /\b[a-z]{1,2} ?\d[a-z\d]?[\s-]*\d ?[a-z]{2}\b/i,
  /\b[a-z]{1,2}\d[a-z\d]?\s*(\d[a-z]?)?\W*$/i,
];

/** One way to read a query: a name, and the town or county that qualifies it (possibly none). */
export interface QueryReading {
  nameWords: string[];
  qualifierWords: string[];
}

export interface ParsedQuery {
  /** Most specific first. Empty when the query is only a postcode. */
  readings: QueryReading[];
  postcode: Postcode | null;
}

function extractPostcode(text: string): { postcode: Postcode | null; remainder: string } {
  for (const pattern of POSTCODE_PATTERNS) {
    const postcode = parsePostcode(pattern.exec(text)?.[0] ?? '');
    if (postcode) return { postcode, remainder: text.replace(pattern, ',') };
  }
  return { postcode: null, remainder: text };
}

/** Addresses are indexed number first, and most of Europe writes the number last. */
function moveHouseNumberFirst(words: string[]): string[] {
  const lastWord = words.at(-1) ?? '';
  return HOUSE_NUMBER_PATTERN.test(lastWord) ? [lastWord, ...words.slice(0, -1)] : words;
}

/** Without commas, any of the last few words can be where the qualifier starts. */
function listSplits([firstPart = [], ...otherParts]: string[][]): QueryReading[] {
  if (otherParts.length > 0) {
    return otherParts.slice(0, 2).map(qualifierWords => ({ nameWords: firstPart, qualifierWords }));
  }
  const splitCount = Math.min(firstPart.length - 1, MAX_QUALIFIER_WORD_COUNT);
  return Array.from({ length: splitCount }, (_, index) => ({
    nameWords: firstPart.slice(0, -index - 1),
    qualifierWords: firstPart.slice(-index - 1),
  }));
}

function listReadings(parts: string[][]): QueryReading[] {
  const toUnqualified = (nameWords: string[]) => ({ nameWords, qualifierWords: [] });
  const readings = [toUnqualified(parts.flat()), ...listSplits(parts)].map(reading => ({
    ...reading,
    nameWords: moveHouseNumberFirst(reading.nameWords),
  }));
  // A house that is not on the map is answered with its street, and a street with its town.
  const streetReadings = readings
    .filter(({ nameWords }) => HOUSE_NUMBER_PATTERN.test(nameWords[0] ?? ''))
    .map(reading => ({ ...reading, nameWords: reading.nameWords.slice(1) }));
  const partReadings = parts.length > 1 ? [...parts.slice(1, 3), ...parts.slice(0, 1)] : [];
  return [...readings, ...streetReadings, ...partReadings.map(toUnqualified)].filter(
    ({ nameWords }) => nameWords.length > 0,
  );
}

export function parseQuery(text: string): ParsedQuery {
  const { postcode, remainder } = extractPostcode(
    text.normalize('NFKC').replace(COUNTRY_SUFFIX_PATTERN, ''),
  );
  const parts = remainder
    .replace(FLAT_PREFIX_PATTERN, '')
    // The comma in "12, Stow Hill" separates nothing.
    .replace(/^\s*(\d+[a-z]?)\s*,/i, '$1 ')
    .split(',')
    .map(splitWords)
    .filter(part => part.length > 0);
  return { readings: listReadings(parts), postcode };
}
