import { POST_TOWNS_BY_AREA } from './postTowns.js';
import { splitWords } from './searchKeys.js';

/** A whole or partly typed UK postcode. "NP20 4E" has area NP, outward NP20 and inward 4E. */
export interface Postcode {
  area: string;
  outward: string;
  inward: string;
}

const POSTCODE_PATTERN = /^(?<outward>(?<area>[A-Z]{1,2}) ?\d[A-Z\d]?) ?(?<inward>\d[A-Z]{0,2})?$/;

export function parsePostcode(text: string): Postcode | null {
  const groups = POSTCODE_PATTERN.exec(splitWords(text).join(' ').toUpperCase())?.groups;
  const { area = '', outward = '', inward = '' } = groups ?? {};
  return POST_TOWNS_BY_AREA[area] ? { area, outward: outward.replace(' ', ''), inward } : null;
}

export function formatPostcode({ outward, inward }: Postcode): string {
  return `${outward} ${inward}`.trim();
}
