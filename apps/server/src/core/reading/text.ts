import { decodeBuffer, DecodeStream } from 'encoding-sniffer';

/** A line of a file that cannot be read. The message gives the cause, and leaves naming the line to whoever shows it. */
export class BadLine extends Error {
  constructor(
    readonly line: number,
    cause: string,
  ) {
    super(cause);
  }
}

/** A byte order mark or an XML declaration overrules `encoding`. */
export const toText = (bytes: Buffer, encoding = 'utf-8'): string =>
  decodeBuffer(bytes, { defaultEncoding: encoding });

export const textStream = () => new DecodeStream({ defaultEncoding: 'utf-8' });

/** True for text whose bytes were not in the file's encoding, so that a letter was lost. */
export const isGarbled = (text: string): boolean => text.includes('\ufffd');

export const countLineBreaks = (text: string): number => text.match(/\r\n?|\n/g)?.length ?? 0;
