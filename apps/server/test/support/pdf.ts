/** The text of a PDF as pdf.js reads it: for each page, its lines from the top, each from the left. */
export async function pdfPages(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const lines = [];
    const pieces = items
      .filter(({ str }) => str.trim())
      .map(({ str, transform: [, , , , x, y] }) => ({ str, x, y }))
      .sort((a, b) => b.y - a.y);
    for (const piece of pieces) {
      if (lines.at(-1)?.[0].y - piece.y < 6) lines.at(-1).push(piece);
      else lines.push([piece]);
    }
    pages.push(
      lines.map((line) =>
        line
          .sort((a, b) => a.x - b.x)
          .map(({ str }) => str)
          .join(' '),
      ),
    );
  }
  await pdf.destroy();
  return pages;
}

export const pdfLines = async (bytes) => (await pdfPages(bytes)).flat();
