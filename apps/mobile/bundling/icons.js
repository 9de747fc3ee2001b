const { spawnSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { existsSync, readFileSync } = require('node:fs');
const { join, resolve } = require('node:path');

const APP = join(__dirname, '..');
const DRAWING = join(__dirname, 'draw-icons.js');

/** The paths of the app's icons, which are drawn when the mark or the color is new. */
function brandIcons(markFile, color) {
  const refusal = (reason) =>
    new Error(`BANK_ICON must be an SVG or PNG file, but is "${markFile}": ${reason}`);
  const mark = resolve(APP, markFile);
  if (!existsSync(mark)) throw refusal('there is no such file');
  const hash = createHash('sha256').update(readFileSync(mark)).update(color).update(readFileSync(DRAWING));
  const prefix = `brand-${hash.digest('hex').slice(0, 12)}`;
  const paths = ['icon', 'foreground', 'tile'].map((name) => `./generated/${prefix}-${name}.png`);
  if (!paths.every((path) => existsSync(join(APP, path)))) {
    // In a process of its own, because an app's configuration cannot wait for a promise.
    const { status, stderr } = spawnSync(process.execPath, [DRAWING, mark, color, prefix]);
    if (status !== 0) throw refusal(stderr);
  }
  const [icon, foreground, tile] = paths;
  return { icon, foreground, tile };
}

module.exports = { brandIcons };
