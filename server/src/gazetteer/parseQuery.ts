import { parsePostcode, type Postcode } from './parsePostcode.js';
import { splitWords } from './searchKeys.js';

const MAX_QUALIFIER_WORD_COUNT = 4;
const HOUSE_NUMBER_PATTERN = /^\d+[a-z]?$/;

/** One way to read a query: a name, and the town or county that qualifies it (possibly none). */
export interface QueryReading {
  nameWords: string[];
  qualifierWords: string[];
}

export interface ParsedQuery {
  /** Most literal first. Empty when the query is only a postcode. */
  readings: QueryReading[];
  postcode: Postcode | null;
}

/** Addresses are indexed number first, and most of Europe writes the number last. */
function moveHouseNumberFirst(words: string[]): string[] {
  const lastWord = words.at(-1) ?? '';
  return HOUSE_NUMBER_PATTERN.test(lastWord) ? [lastWord, ...words.slice(0, -1)] : words;
}

function listReadings(words: string[], commaParts: string[][]): QueryReading[] {
  const splits = [{ nameWords: words, qualifierWords: [] as string[] }];
  const [firstPart = [], ...otherParts] = commaParts;
  if (otherParts.length > 0) {
    for (const qualifierWords of [...otherParts.slice(0, 2), []]) {
      splits.push({ nameWords: firstPart, qualifierWords });
    }
  } else {
    for (let count = 1; count < words.length && count <= MAX_QUALIFIER_WORD_COUNT; count += 1) {
      splits.push({ nameWords: words.slice(0, -count), qualifierWords: words.slice(-count) });
    }
  }
  const readings = splits.map(split => ({
    ...split,
    nameWords: moveHouseNumberFirst(split.nameWords),
  }));
  // A house that is not on the map is answered with its street.
  const streetReadings = readings
    .filter(({ nameWords }) => HOUSE_NUMBER_PATTERN.test(nameWords[0] ?? ''))
    .map(reading => ({ ...reading, nameWords: reading.nameWords.slice(1) }));
  return [...readings, ...streetReadings].filter(({ nameWords }) => nameWords.length > 0);
}

export function parseQuery(text: string): ParsedQuery {
  const words = splitWords(text);
  const postcodeWordCount =
    [3, 2, 1].find(count => parsePostcode(words.slice(-count).join(' '))) ?? 0;
  const nameWords = words.slice(0, Math.max(0, words.length - postcodeWordCount));

  // "12, Stow Hill" has a comma that separates nothing.
  const remainingWords = [...nameWords];
  const commaParts = text
    .replace(/^\s*(\d+[a-z]?)\s*,/i, '$1 ')
    .split(',')
    .map(part => remainingWords.splice(0, splitWords(part).length))
    .filter(part => part.length > 0);

  return {
    readings: listReadings(nameWords, commaParts),
    postcode: parsePostcode(words.slice(nameWords.length).join(' ')),
  };
}
