import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Coordinate } from '../geometry/track.js';

/** Returns up to `maxCount` items within `radiusM` of `point`, nearest first. */
export type FindNearest<Item> = (point: Coordinate, radiusM: number, maxCount: number) => Item[];

export function indexPoints<Item extends Coordinate>(items: Item[]): FindNearest<Item> {
  if (items.length === 0) return () => [];
  const index = new KDBush(items.length);
  for (const { lat, lng } of items) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }, radiusM, maxCount) =>
    around(index, lng, lat, maxCount, radiusM / 1000).flatMap(itemIndex => items[itemIndex] ?? []);
}
