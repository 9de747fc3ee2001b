// Draws the bank's mark on its color: node draw-icons.js MARK COLOR PREFIX
const sharp = require('sharp');
const { writeGenerated } = require('./generated');

const [mark, color, prefix] = process.argv.slice(2);

/** `share` is how much of the width the mark takes. Android crops its foreground to a circle of two thirds. */
const PICTURES = [
  { name: 'icon', size: 1024, share: 0.62, ground: `<rect width="100" height="100" fill="${color}"/>` },
  { name: 'foreground', size: 1024, share: 0.45, ground: '' },
  {
    name: 'tile',
    size: 384,
    share: 0.62,
    ground: `<rect width="100" height="100" rx="31" fill="${color}"/>`,
  },
];

async function draw({ name, size, share, ground }) {
  const side = Math.round(size * share);
  const input = await sharp(mark).resize(side, side, { fit: 'inside' }).png().toBuffer();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${ground}</svg>`;
  writeGenerated(
    `${prefix}-${name}.png`,
    await sharp(Buffer.from(svg)).composite([{ input }]).png().toBuffer(),
  );
}

Promise.all(PICTURES.map(draw)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
