import { BadLine, toText } from '../../../core/reading/text';
import { readCsv } from './csv';
import { readOfx } from './ofx';
import { notAStatement, unreadable } from './refusals';
import type { Context, Statement } from './statement';

const HEAD_BYTES = 4096;

/** What people pick by mistake, by how it starts. */
const OTHER_FILES: [RegExp, string][] = [
  [/^%PDF/, 'This is a PDF'],
  [/^PK\p{Cc}{2}/u, 'This is a spreadsheet or a ZIP file'],
  [/^(.PNG|.{4,6}(JFIF|Exif|ftyp)|GIF8)/s, 'This is a picture'],
  [/^!(type|account|option)/i, 'This is a QIF file'],
  [/^<(!doctype html|html)/i, 'This is a web page'],
  [/^<[?a-z]/i, 'This XML file is not OFX'],
  [/\0.?\0.?\0/s, 'This is not a text file'],
];

/** Reads a file by what it holds. Its name is no guide: banks serve OFX as `.csv`. */
export async function readStatement(bytes: Buffer, context: Context): Promise<Statement> {
  const head = toText(bytes.subarray(0, HEAD_BYTES)).trimStart();
  try {
    if (/^OFXHEADER|<OFX>|<\??OFX\s/i.test(head)) {
      const declared = /ENCODING: *(?:US)?ASCII\s+CHARSET: *\D*(?:1252|8859-1)\b/i.test(head)
        ? 'windows-1252'
        : undefined;
      return await readOfx(toText(bytes, declared), context);
    }
    const whatItIs = OTHER_FILES.find(([start]) => start.test(head.slice(0, 40)))?.[1];
    if (whatItIs) throw notAStatement(whatItIs);
    return await readCsv(bytes, context);
  } catch (error) {
    throw error instanceof BadLine ? unreadable(`Line ${error.line}: ${error.message}`) : error;
  }
}
