import type { Coordinate } from '../geometry/track.js';

export const PLACE_KINDS = [
  'town',
  'suburb',
  'neighbourhood',
  'park',
  'street',
  'address',
  'postcode',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

/** The least population that a place is ranked with, since most have none recorded. */
export const NOMINAL_POPULATIONS: Record<PlaceKind, number> = {
  town: 1000,
  suburb: 1000,
  park: 500,
  neighbourhood: 200,
  street: 100,
  address: 100,
  postcode: 100,
};

export interface Place extends Coordinate {
  kind: PlaceKind;
  name: string;
  /** What tells the place apart from its namesakes: a county, or a suburb and town. */
  context: string;
}

export type MatchQuality = 'exact' | 'prefix' | 'typo';

export interface PlaceMatch extends Place {
  population: number;
  quality: MatchQuality;
}

export function isLocality({ kind }: Place): boolean {
  return kind === 'town' || kind === 'suburb' || kind === 'neighbourhood';
}

/** Joins the distinct, non-empty `parts` with commas. */
export function joinLabel(...parts: (string | null | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(', ');
}
