import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { dejaVu, type Weight } from './faces';
import { textToCopy, typeset, type Line, type Run } from './typeset';

export interface Pen {
  weight: Weight;
  size: number;
  ink: string;
}

type Drawing = (pdf: PDFKit.PDFDocument) => void;

export const PAGE = { width: 612, height: 792, margin: 44, foot: 64 };

export const lineHeight = ({ size }: Pen): number => size * 1.25;

/** Letter pages. All are laid out before any is drawn, so that each can be numbered and then let go. */
export class Sheets {
  /** Where the next line starts, from the top of the last page. */
  y = PAGE.margin;
  private readonly pages: Drawing[][] = [[]];
  private readonly pdf: PDFKit.PDFDocument;

  constructor(info: PDFKit.DocumentInfo) {
    // With no font named, Helvetica's metrics would be loaded for nothing.
    this.pdf = new PDFDocument({ size: 'LETTER', autoFirstPage: false, font: '', lang: 'en-US', info });
  }

  /** Starts a new page unless `height` fits on this one, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= PAGE.height - PAGE.foot) return false;
    this.pages.push([]);
    this.y = PAGE.margin;
    return true;
  }

  add(drawing: Drawing): void {
    this.pages.at(-1)?.push(drawing);
  }

  wrap(text: string, pen: Pen, width: number): Line[] {
    return typeset(text, { weight: pen.weight, width, widthOf: (run) => this.widthOf(run, pen) });
  }

  /** Puts lines under each other from `y` down, on to further pages if need be. */
  flow(lines: Line[], pen: Pen, x: number): void {
    for (const line of lines) {
      this.makeRoom(lineHeight(pen));
      this.place(line, pen, x);
      this.y += lineHeight(pen);
    }
  }

  /** Puts one line at `y`, and stays there. */
  place(line: Line, pen: Pen, x: number): void {
    const baseline = this.y + pen.size;
    this.add(() => this.drawLine(line, pen, x, baseline));
  }

  /** One line that ends at `right`. It shrinks to `width`, because a figure must never wrap or be cut. */
  figure(text: string, pen: Pen, right: number, width: number): void {
    const run = { text, font: dejaVu(pen.weight) };
    const baseline = this.y + pen.size;
    this.add(() => {
      const full = this.widthOf(run, pen);
      const scale = Math.min(1, width / full);
      this.drawLine([run], { ...pen, size: pen.size * scale }, right - full * scale, baseline);
    });
  }

  /** Gives the PDF. Each page ends in the title and its number. */
  finish(title: string, pen: Pen): Promise<Buffer> {
    const { pdf, pages } = this;
    pages.forEach((drawings, page) => {
      pdf.addPage();
      for (const draw of drawings.splice(0)) draw(pdf);
      const footer = this.wrap(
        `${title}  ·  Page ${page + 1} of ${pages.length}`,
        pen,
        PAGE.width - 2 * PAGE.margin,
      );
      footer.forEach((line, index) =>
        this.drawLine(line, pen, PAGE.margin, PAGE.height - PAGE.margin + (index + 1) * lineHeight(pen)),
      );
    });
    pdf.end();
    return buffer(pdf);
  }

  private widthOf({ text, font }: Run, { size }: Pen): number {
    // pdfkit takes a parsed font, which its published types do not say yet.
    return this.pdf.font(font as unknown as PDFKit.Mixins.PDFFontSource, size).widthOfString(text);
  }

  private drawLine(line: Line, pen: Pen, left: number, baseline: number): void {
    const { pdf } = this;
    const actual = textToCopy(line);
    if (actual) pdf.markContent('Span', { actual });
    let x = left;
    pdf.fillColor(pen.ink);
    for (const run of line) {
      const width = this.widthOf(run, pen);
      // Other fonts have no bold, so an outline thickens them.
      const stroke = pen.weight === 'bold' && run.font !== dejaVu('bold');
      if (stroke) pdf.strokeColor(pen.ink).lineWidth(pen.size / 30);
      pdf.text(run.text, x, baseline, { lineBreak: false, baseline: 'alphabetic', fill: true, stroke });
      x += width;
    }
    // Readers place the mark by the axes in force where it ends, and those of text run upward.
    if (actual) pdf.save().transform(1, 0, 0, -1, 0, PAGE.height).endMarkedContent().restore();
  }
}
