// Draws the app's icon, its Android foreground and the splash tile: node scripts/draw-icons.js
import { join } from 'node:path';
import sharp from 'sharp';
import { mobileDir } from './lib/shell.js';

const petals = Array.from(
  { length: 8 },
  (_, index) =>
    `<rect x="45.5" y="19" width="9" height="19" rx="4.5" transform="rotate(${index * 45} 50 50)"/>`,
);
const flower = `<g fill="#fff">${petals.join('')}</g><circle cx="50" cy="50" r="7.5" fill="#1A1A1A"/>`;

const pictures = [
  { name: 'icon', size: 1024, art: `<rect width="100" height="100" fill="#EF7725"/>${flower}` },
  { name: 'mark', size: 1024, art: `<g transform="translate(14 14) scale(.72)">${flower}</g>` },
  { name: 'splash', size: 384, art: `<rect width="100" height="100" rx="31" fill="#EF7725"/>${flower}` },
];

for (const { name, size, art } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${art}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(join(mobileDir, `assets/${name}.png`));
}
