import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { strFromU8 } from 'fflate';
import type { Chunks } from './chunks';
import { ForeignFileError, UnreadableFileError } from './errors';

/** What the file says of itself: its byte order mark, or else its declaration, or else UTF-8. */
function statedEncoding(head: Uint8Array): string {
  const marked = getBOMEncoding(head);
  if (marked) return marked;
  // By the XML specification, a declaration in 16-bit characters gives their byte order itself.
  const start = strFromU8(head.subarray(0, 2000), true);
  if (start.startsWith('<\0?\0')) return 'utf-16le';
  if (start.startsWith('\0<\0?')) return 'utf-16be';
  if (start.startsWith('TerraByte')) {
    throw new ForeignFileError('It is a binary EasyGPS file. Save it as GPX and try again.');
  }
  if (!/^\s*(<|$)/.test(start)) throw new ForeignFileError();

  const label = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']*)/.exec(start)?.[1] ?? 'UTF-8';
  const encoding = normalizeEncoding(label);
  if (!encoding || encoding === 'replacement') {
    throw new UnreadableFileError(`Its text encoding, ${label}, isn't one that can be read.`);
  }
  if (encoding.startsWith('utf-16')) throw mislabeled(label);
  return label;
}

const mislabeled = (label: string) =>
  new UnreadableFileError(`Its text isn't in the encoding that it states, ${label.toUpperCase()}.`);

/** An XML file's text, a piece at a time. Nothing is guessed and nothing is replaced. */
export async function* xmlText(chunks: Chunks): AsyncIterable<string> {
  let decode: ((bytes?: Uint8Array) => string) | undefined;
  for await (const chunk of chunks) yield (decode ??= strictDecoder(statedEncoding(chunk)))(chunk);
  if (!decode) throw new ForeignFileError('It is empty.');
  yield decode();
}

function strictDecoder(label: string) {
  const decoder = new TextDecoder(label, { fatal: true });
  return (bytes?: Uint8Array) => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw bytes ? mislabeled(label) : new UnreadableFileError('It is cut short.');
    }
  };
}
