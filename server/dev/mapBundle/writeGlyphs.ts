import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { notoGlyphFallback } from 'smp-noto-glyphs';

const FONT_NAME = 'NotoSans';
const RANGE_SIZE = 256;
const CODE_POINT_COUNT = 65_536;
/** Latin with the Welsh and Gaelic accents, and typographic punctuation. */
const INCLUDED_RANGE_STARTS = [0, 256, 7680, 8192];

/** Writes every range, most of them empty, because one missing range blanks a tile on a phone. */
export async function writeGlyphs(outputDirectory: string): Promise<void> {
  const fontDirectory = path.join(outputDirectory, FONT_NAME);
  await mkdir(fontDirectory, { recursive: true });
  for (let start = 0; start < CODE_POINT_COUNT; start += RANGE_SIZE) {
    const range = `${start}-${start + RANGE_SIZE - 1}`;
    const content = INCLUDED_RANGE_STARTS.includes(start)
      ? Buffer.from(await notoGlyphFallback(FONT_NAME, range).arrayBuffer())
      : '';
    await writeFile(path.join(fontDirectory, `${range}.pbf`), content);
  }
}
