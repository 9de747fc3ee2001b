/** A run of text on a page. `x` and `y` are its middle, and `angle` is its slope in radians. */
export interface Piece {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

/** The median slope of the longest pieces. Short ones are too rough to tell. */
function tiltOf(pieces: Piece[]): number {
  const longest = pieces.toSorted((a, b) => b.width - a.width).slice(0, 9);
  return longest.map(({ angle }) => angle).sort((a, b) => a - b)[longest.length >> 1] ?? 0;
}

/** The page's lines from the top, each from the left, so that a label and its figure meet on a tilted photo too. */
export function joinLines(pieces: Piece[]): string {
  const tilt = tiltOf(pieces);
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const level = pieces
    .map((piece) => ({ ...piece, x: piece.x * cos + piece.y * sin, y: piece.y * cos - piece.x * sin }))
    .sort((a, b) => a.y - b.y);

  const lines: Piece[][] = [];
  for (const piece of level) {
    const line = lines.at(-1);
    const first = line?.[0];
    if (first && piece.y - first.y < Math.min(piece.height, first.height) / 2) line.push(piece);
    else lines.push([piece]);
  }
  return lines.map((line) => joinPieces(line.sort((a, b) => a.x - b.x))).join('\n');
}

/** A PDF may split a word or a figure into pieces that touch. */
function joinPieces(line: Piece[]): string {
  const spaced = line.map((piece, index) => {
    const before = line[index - 1];
    const gap = before ? piece.x - before.x - (piece.width + before.width) / 2 : 0;
    return Math.abs(gap) < piece.height / 20 ? piece.text : ` ${piece.text}`;
  });
  return spaced.join('');
}
