import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { TileId } from '../../src/map/tileGrid.js';

/** Writes uncompressed z/x/y.pbf files, which is the form that both platforms read from assets. */
export async function writeTiles(
  outputDirectory: string,
  tiles: Iterable<TileId>,
  render: (tile: TileId) => Promise<Buffer>,
): Promise<void> {
  let [tileCount, byteCount] = [0, 0];
  for (const tile of tiles) {
    const data = await render(tile);
    const columnDirectory = path.join(outputDirectory, String(tile.z), String(tile.x));
    await mkdir(columnDirectory, { recursive: true });
    await writeFile(path.join(columnDirectory, `${tile.y}.pbf`), data);
    tileCount += 1;
    byteCount += data.length;
  }
  const name = path.basename(outputDirectory);
  console.log(`${name}: ${tileCount} tiles, ${Math.round(byteCount / 1000)} kB`);
}
