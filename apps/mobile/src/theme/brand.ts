import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

extend([a11y, mix]);

const TEXT_CONTRAST = 4.5;
/** A fill always has a label or a shape beside it, so it only needs to be told from the page. */
const FILL_CONTRAST = 2.5;
const STEPS = 50;

interface Grounds {
  page: string;
  card: string;
  field: string;
}

/** The nearest shade of a color, darker on light grounds and lighter on dark ones, that stands out on them all. */
function standingOut(color: string, grounds: string[], contrast: number): string {
  const extreme = grounds.every((ground) => colord(ground).isLight()) ? '#000000' : '#FFFFFF';
  for (let step = 0; step < STEPS; step++) {
    const shade = colord(color)
      .mix(extreme, step / STEPS)
      .toHex();
    if (grounds.every((ground) => colord(shade).contrast(ground) >= contrast)) return shade;
  }
  return extreme;
}

/** What the bank's color becomes in one theme: a fill, the label on it, and text with its tint. */
export function brandColors(brand: string, { page, card, field }: Grounds) {
  const fill = standingOut(brand, [page, card, field], FILL_CONTRAST);
  const tint = colord(card).mix(fill, 0.14).toHex();
  return {
    fill,
    label: ['#1A1A1A', '#FFFFFF'].find((ink) => colord(ink).contrast(fill) >= TEXT_CONTRAST) ?? '#000000',
    text: standingOut(brand, [page, card, field, tint], TEXT_CONTRAST),
    tint,
  };
}
