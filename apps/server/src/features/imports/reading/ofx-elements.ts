import { Tokenizer } from 'htmlparser2';
import { countLineBreaks } from '../../../core/reading/text';
import { inChunks } from '../in-turns';

export interface OfxVisitor {
  /** `line` is counted only when asked for. */
  open: (name: string, line: () => number) => void;
  value: (name: string, text: string) => void;
  close: (name: string) => void;
}

/** Walks the tags of OFX 1 or 2. It builds no tree, since OFX 1 leaves out closing tags and banks disagree on which. */
export async function visitOfx(text: string, visitor: OfxVisitor): Promise<void> {
  let line = 1;
  let countedTo = 0;
  const lineAt = (position: number) => {
    line += countLineBreaks(text.slice(countedTo, position));
    countedTo = position;
    return line;
  };

  let name = '';
  let content = '';
  const nextTag = (start: number, end: number) => {
    if (name && content.trim()) visitor.value(name, content.trim());
    content = '';
    return text.slice(start, end).toUpperCase();
  };

  const ignore = () => undefined;
  const tokenizer = new Tokenizer(
    { xmlMode: true },
    {
      onopentagname(start, end) {
        name = nextTag(start, end);
        visitor.open(name, () => lineAt(start));
      },
      onclosetag(start, end) {
        visitor.close(nextTag(start, end));
        name = '';
      },
      ontext(start, end) {
        content += text.slice(start, end);
      },
      oncdata(start, end, closingLength) {
        content += text.slice(start, end - closingLength);
      },
      ontextentity(codePoint) {
        content += String.fromCodePoint(codePoint);
      },
      onend: () => void nextTag(0, 0),
      onattribdata: ignore,
      onattribend: ignore,
      onattribentity: ignore,
      onattribname: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onopentagend: ignore,
      onprocessinginstruction: ignore,
      onselfclosingtag: ignore,
    },
  );
  // A bare `<`, as in `I <3 NY`, would open a tag that swallows the next. Values are cut from the text itself.
  const slice = (from: number, to: number) =>
    text
      .slice(from, to + 1)
      .replace(/<(?=[^a-z/?!])/gi, ' ')
      .slice(0, to - from);
  for await (const chunk of inChunks({ length: text.length, slice })) tokenizer.write(chunk);
  tokenizer.end();
}
