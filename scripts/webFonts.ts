// `npm run fonts` remakes web/fonts from the fonts that phones ship.
import {readdir, readFile, writeFile} from 'node:fs/promises';
import subsetFont from 'subset-font';

const KEPT: [first: number, last: number][] = [
  [0x0020, 0x024f], // Latin, Latin-1 and Latin Extended
  [0x0300, 0x036f], // combining accents
  [0x2000, 0x206f], // dashes, curly quotes and other punctuation
  [0x20a0, 0x20bf], // currencies, the peso among them
  [0x2100, 0x22ff], // letterlike signs, arrows and arithmetic
];

async function makeWebFonts(): Promise<void> {
  const characters = KEPT.flatMap(([first, last]) =>
    Array.from({length: last - first + 1}, (_, offset) => String.fromCodePoint(first + offset)),
  ).join('');
  for (const file of await readdir('src/assets/fonts')) {
    if (!file.endsWith('.ttf')) continue;
    const font = await readFile(`src/assets/fonts/${file}`);
    const subset = await subsetFont(font, characters, {targetFormat: 'woff2'});
    await writeFile(`web/fonts/${file.replace('.ttf', '.woff2')}`, subset);
  }
}

void makeWebFonts();
