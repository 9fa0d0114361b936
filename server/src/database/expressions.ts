import { sql, type RawBuilder } from 'kysely';
import type { Coordinate } from '../geometry/track.js';

export function toGeography({ lat, lng }: Coordinate): RawBuilder<string> {
  return sql`ST_Point(${lng}, ${lat}, 4326)::geography`;
}

/** A LIKE pattern for a normalised column. It treats `%`, `_` and `\` as text. */
export function toSubstringPattern(searchText: string): RawBuilder<string> {
  // Escaping follows normalisation, which turns full-width characters into wildcards.
  const escapedText = sql`
    regexp_replace(normalize_search_text(${searchText}), '[%_\\\\]', '\\\\\\&', 'g')`;
  return sql`'%' || ${escapedText} || '%'`;
}

/** Substring match that ignores case and accents. */
export function containsText(column: string, searchText: string): RawBuilder<boolean> {
  return sql`normalize_search_text(${sql.ref(column)}) LIKE ${toSubstringPattern(searchText)}`;
}
