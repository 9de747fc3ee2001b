const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');
const { writeGenerated } = require('./generated');

const NAMES = join(__dirname, '../src/components/kit/icon-name.ts');
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`);
const GLYPH_MAP = require.resolve(`${VENDOR}/glyphmaps/Ionicons.json`);

function listedGlyphs() {
  const all = require(GLYPH_MAP);
  return [...readFileSync(NAMES, 'utf8').matchAll(/\| '(.*?)'/g)].map(([, name]) => {
    if (!Object.hasOwn(all, name)) throw new Error(`${NAMES} lists "${name}", which Ionicons does not have`);
    return [name, all[name]];
  });
}

/** Writes Ionicons' font and glyph map with just the app's icons. Maps the path of each whole file to its subset. */
async function writeIconFont() {
  const glyphs = listedGlyphs();
  const font = await subsetFont(readFileSync(FONT), String.fromCodePoint(...glyphs.map(([, code]) => code)));
  return new Map([
    [FONT, writeGenerated('Ionicons.ttf', font)],
    [GLYPH_MAP, writeGenerated('Ionicons-glyphs.json', JSON.stringify(Object.fromEntries(glyphs)))],
  ]);
}

module.exports = { writeIconFont };
