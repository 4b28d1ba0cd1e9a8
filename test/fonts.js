import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createFakeFonts} from '../dev/fakes/fonts';
import {FONT_FILES} from '../dev/server/font_files';

let loadedFonts;

function loadFonts() {
  const entries = Object.entries(FONT_FILES).map(([family, modulePath]) => [
    family,
    readFileSync(path.join(__dirname, '../node_modules', modulePath)),
  ]);
  return createFakeFonts(Object.fromEntries(entries));
}

const testFonts = {
  fontFamilies: Object.keys(FONT_FILES),
  // The files total 18 MB, so only a test that lays out text reads them.
  get fontProvider() {
    loadedFonts ??= loadFonts();
    return loadedFonts.fontProvider;
  },
};

export function getTestFonts() {
  return testFonts;
}
