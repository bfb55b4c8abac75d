import { XMLValidator } from 'fast-xml-parser';
import { ForeignFileError, UnreadableFileError } from './errors';
import { xmlParser, type XmlNode } from './xml';

const SLICE_CHARS = 32_000;
/** A cut that keeps failing as its slice doubles is no accident of where it fell. */
const MOST_DOUBLINGS = 2;
/** A single waypoint or point is read in one go, so it cannot be allowed to be any size. */
const ELEMENT_LIMIT_CHARS = 4_000_000;

/** The elements before which a file may be cut, each with the elements that are open there. */
const OPEN_BEFORE: Record<string, string[]> = {
  trkpt: ['trk', 'trkseg'],
  trkseg: ['trk'],
  rtept: ['rte'],
  trk: [],
  rte: [],
  wpt: [],
  waypoint: [],
};
const CUT = new RegExp(`<([\\w.-]{1,40}:|)(${Object.keys(OPEN_BEFORE).join('|')})[\\s/>]`, 'g');

const parse = xmlParser(0, ['gpx.trk.trkseg.trkpt']);

interface Slice {
  root: XmlNode;
  /** How many of its first elements, one inside the other, carry on from the slice before. */
  continued: number;
}

/** The first place from `from` on that looks like a cut and is in no comment or CDATA section. */
function findCut(text: string, from: number) {
  for (CUT.lastIndex = from; ;) {
    const match = CUT.exec(text);
    if (!match) return null;
    const isIn = ([opener, closer]: string[]) =>
      text.lastIndexOf(opener, match.index) > text.lastIndexOf(closer, match.index);
    const section = [
      ['<!--', '-->'],
      ['<![CDATA[', ']]>'],
    ].find(isIn);
    if (!section)
      return { at: match.index, open: OPEN_BEFORE[match[2]].map((name) => match[1] + name) };
    CUT.lastIndex = text.indexOf(section[1], match.index) + 1 || text.length;
  }
}

/** The root element's name, or null while the text that would hold it has not all come. */
function rootName(text: string): string | null {
  const prolog = text.replace(/<!--[\s\S]*?(-->|$)|<\?[\s\S]*?(\?>|$)/g, '');
  const root = /<([^!\s/>][^\s/>]*)[\s/>]/.exec(prolog);
  if (prolog.slice(0, root?.index).includes('<!ENTITY')) throw declaresEntities();
  if (root && !/(^|:)(gpx|loc)$/.test(root[1])) throw new ForeignFileError();
  return root?.[1] ?? null;
}

const declaresEntities = () =>
  new UnreadableFileError("It holds entity declarations, which aren't allowed.");

/** The parsed root, or what is wrong with the XML. */
function check(xml: string, linesBefore: number): XmlNode | string {
  if (
    xml.includes('<!ENTITY') &&
    xml.replace(/<!\[CDATA\[[\s\S]*?(]]>|$)/g, '').includes('<!ENTITY')
  ) {
    throw declaresEntities();
  }
  let roots: XmlNode[] = [];
  try {
    roots = parse(xml).filter((node) => node['#text'] === undefined);
  } catch (error) {
    // The validator says better than the parser what is wrong with damaged XML.
    if (error instanceof UnreadableFileError) throw error;
  }
  const verdict = XMLValidator.validate(xml);
  if (verdict === true) return roots.length === 1 ? roots[0] : 'Its XML is damaged.';
  if (!/<\/([\w.-]+:)?(gpx|loc)\s*>/.test(xml)) return 'It is cut short.';
  const detail = verdict.err.msg.replace(/ \(opened in .*?\)/, '').slice(0, 120);
  return `Its XML is damaged at line ${linesBefore + verdict.err.line}: ${detail}`;
}

/**
 * Validates and parses a GPX or LOC file a slice at a time, so that a large one neither stalls
 * the screen nor fills memory. Each slice is made a document by closing the elements that are
 * open at its end and opening them again for the next. A slice that validates proves its cut.
 */
export async function* xmlSlices(pieces: AsyncIterable<string>): AsyncIterable<Slice> {
  let text = '';
  let root: string | null = null;
  let open: string[] = [];
  let [sliceChars, doublings] = [SLICE_CHARS, 0];
  let lines = 0;
  const opening = () => open.map((name) => `<${name}>`).join('');
  const continued = () => Math.max(0, open.length - 1);

  for await (const piece of pieces) {
    text += piece;
    if (!root) root = rootName((text = text.trimStart()));
    for (let cut; root && (cut = findCut(text, sliceChars));) {
      const body = text.slice(0, cut.at);
      const stillOpen = [root, ...cut.open];
      const closing = stillOpen.reduce((tags, name) => `</${name}>${tags}`, '');
      const result = check(opening() + body + closing, lines);
      if (typeof result === 'string') {
        if (doublings++ === MOST_DOUBLINGS) throw new UnreadableFileError(result);
        sliceChars = 2 * cut.at;
        continue;
      }
      yield { root: result, continued: continued() };
      lines += body.split('\n').length - 1;
      [text, open, sliceChars, doublings] = [text.slice(cut.at), stillOpen, SLICE_CHARS, 0];
    }
    if (text.length > ELEMENT_LIMIT_CHARS) {
      check(opening() + text.slice(0, SLICE_CHARS), lines);
      throw new UnreadableFileError('One of its elements is over the limit of 4 MB.');
    }
  }

  if (!root) throw new ForeignFileError();
  const result = check(opening() + text, lines);
  if (typeof result === 'string') throw new UnreadableFileError(result);
  yield { root: result, continued: continued() };
}
