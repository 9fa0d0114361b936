import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as mdi from '@mdi/js';
import sharp from 'sharp';

const ICON_PATHS = {
  alert: mdi.mdiAlert,
  'baby-carriage': mdi.mdiBabyCarriage,
  'bench-back': mdi.mdiBenchBack,
  coffee: mdi.mdiCoffee,
  'cup-water': mdi.mdiCupWater,
  fence: mdi.mdiFence,
  'flag-checkered': mdi.mdiFlagCheckered,
  gate: mdi.mdiGate,
  home: mdi.mdiHome,
  'human-baby-changing-table': mdi.mdiHumanBabyChangingTable,
  'human-male-female': mdi.mdiHumanMaleFemale,
  'map-marker': mdi.mdiMapMarker,
  parking: mdi.mdiParking,
  slide: mdi.mdiSlide,
  stairs: mdi.mdiStairs,
  'table-picnic': mdi.mdiTablePicnic,
  walk: mdi.mdiWalk,
  waves: mdi.mdiWaves,
};

const ICON_SIZE = 24;
const MARGIN = 2;
const CELL_SIZE = ICON_SIZE + 2 * MARGIN;
/** Mask pixels per point. */
const MASK_SCALE = 8;
const MASK_SIZE = CELL_SIZE * MASK_SCALE;
/** MapLibre's encoding: the outline is at 0.75, and the value falls by 1 over 8 points. */
const OUTLINE_VALUE = 0.75;
const FIELD_RADIUS = 8;

function renderMask(pathData: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${MASK_SIZE}" height="${MASK_SIZE}"
    viewBox="${-MARGIN} ${-MARGIN} ${CELL_SIZE} ${CELL_SIZE}"><path d="${pathData}"/></svg>`;
  return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
}

/** Returns the distance to the outline in points, negative inside and limited to MARGIN. */
function measureSignedDistance(mask: Buffer, x: number, y: number): number {
  const isInside = (column: number, row: number): boolean =>
    column >= 0 && column < MASK_SIZE && (mask[row * MASK_SIZE + column] ?? 0) > 127;
  const isOriginInside = isInside(x, y);
  const searchRadius = MARGIN * MASK_SCALE;
  let distance = searchRadius;
  for (let dy = -searchRadius; dy <= searchRadius; dy += 1) {
    for (let dx = -searchRadius; dx <= searchRadius; dx += 1) {
      if (isInside(x + dx, y + dy) !== isOriginInside) {
        distance = Math.min(distance, Math.hypot(dx, dy) - 0.5);
      }
    }
  }
  return (isOriginInside ? -distance : distance) / MASK_SCALE;
}

/** Returns RGBA pixels whose alpha is a signed distance field, which a style can recolour. */
function createDistanceField(mask: Buffer, size: number): Buffer {
  const pixels = Buffer.alloc(size * size * 4);
  const toMaskIndex = (index: number): number => Math.floor(((index + 0.5) * MASK_SIZE) / size);
  for (let y = 0; y < size; y += 1) {
    for (let x = 0; x < size; x += 1) {
      const distance = measureSignedDistance(mask, toMaskIndex(x), toMaskIndex(y));
      const value = distance >= MARGIN ? 0 : OUTLINE_VALUE - distance / FIELD_RADIUS;
      pixels[(y * size + x) * 4 + 3] = Math.round(value * 255);
    }
  }
  return pixels;
}

export async function writeSprites(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const names = Object.keys(ICON_PATHS);
  const masks = await Promise.all(Object.values(ICON_PATHS).map(renderMask));
  for (const pixelRatio of [1, 2]) {
    const size = CELL_SIZE * pixelRatio;
    const basePath = path.join(outputDirectory, pixelRatio === 1 ? 'icons' : 'icons@2x');
    const entries = names.map((name, index) => [
      name,
      { x: 0, y: index * size, width: size, height: size, pixelRatio, sdf: true },
    ]);
    await writeFile(`${basePath}.json`, `${JSON.stringify(Object.fromEntries(entries))}\n`);
    await sharp(Buffer.concat(masks.map(mask => createDistanceField(mask, size))), {
      raw: { width: size, height: size * names.length, channels: 4 },
    }).toFile(`${basePath}.png`);
  }
}
