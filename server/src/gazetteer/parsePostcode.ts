import { POST_TOWNS_BY_AREA } from './postTowns.js';

/** A whole or partly typed UK postcode. "NP20 4E" has area NP, outward NP20 and inward 4E. */
export interface Postcode {
  area: string;
  outward: string;
  inward: string;
}

const WHOLE_PATTERN = /^(?<outward>(?<area>[A-Z]{1,2})\d[A-Z\d]?)(?<inward>\d[A-Z]{2})$/;
const PARTIAL_PATTERN = /^(?<outward>(?<area>[A-Z]{1,2})\d[A-Z\d]?) ?(?<inward>\d[A-Z]?)?$/;

/** Spacing matters only in a partial postcode: "E11" is a district, and "E1 1" is a sector. */
export function parsePostcode(text: string): Postcode | null {
  const spacedText = text.toUpperCase().replace(/\W+/g, ' ').trim();
  const match =
    WHOLE_PATTERN.exec(spacedText.replaceAll(' ', '')) ?? PARTIAL_PATTERN.exec(spacedText);
  const { area = '', outward = '', inward = '' } = match?.groups ?? {};
  return POST_TOWNS_BY_AREA[area] ? { area, outward, inward } : null;
}

export function formatPostcode({ outward, inward }: Postcode): string {
  return `${outward} ${inward}`.trim();
}
