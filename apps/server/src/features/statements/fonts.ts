import { createRequire } from 'node:module';

interface Font {
  characterSet: number[];
  glyphForCodePoint: (codePoint: number) => unknown;
}

const load = createRequire(import.meta.url);
// The copy that pdfkit itself lays text out with.
const fontkit = createRequire(load.resolve('pdfkit'))('fontkit') as { openSync: (path: string) => Font };

/** From here on are ligatures and joined forms, which must read back as the letters that they stand for. */
const PRESENTATION_FORMS = 0xfb00;

/** Parsed once for all documents, since parsing takes longer than drawing a statement. */
function openFont(name: string) {
  const font = fontkit.openSync(load.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
  // A glyph keeps the character that it was first asked for by. One first met as part
  // of an accented letter would have none, and be missing from later documents' text.
  for (const codePoint of font.characterSet)
    if (codePoint < PRESENTATION_FORMS) font.glyphForCodePoint(codePoint);
  // pdfkit takes a parsed font, which its published types do not say yet.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

/** Embedded, because the standard PDF fonts lack most alphabets and the phone's viewer carries none. */
export const FONTS = { regular: openFont('DejaVuSansCondensed'), bold: openFont('DejaVuSansCondensed-Bold') };
