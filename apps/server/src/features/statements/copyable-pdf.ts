import PDFDocument from 'pdfkit';

/** The scripts of South and Southeast Asia, and emoji, whose glyphs are merged or reordered. */
const RESHAPED = /[\u0900-\u0eff\u1780-\u17ff\p{Emoji_Presentation}\p{Extended_Pictographic}]|\u20e3/u;

/** A PDF that gives the text to copy and search beside glyphs that do not spell it. */
export class CopyablePdf extends PDFDocument {
  private actual: string | undefined;

  /** Draws text in the current font, without wrapping. */
  run(text: string, x: number, baseline: number): void {
    this.actual = RESHAPED.test(text) ? text : undefined;
    this.text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }

  /** The mark goes inside the text object, since readers place it by the font and axes in force where it ends. */
  override addContent(operator: string): this {
    const { actual } = this;
    if (actual && operator === 'ET') this.endMarkedContent();
    super.addContent(operator);
    if (actual && operator === 'BT') this.markContent('Span', { actual });
    return this;
  }
}
