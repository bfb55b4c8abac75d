import { positionOf, type Contents } from './contents';
import { childrenOf, named, textOf, xmlParser, type XmlNode } from './xml';

/** A LOC file gives a cache's size by number. */
const SIZES = new Map(
  Object.entries({
    1: 'Not chosen',
    2: 'Micro',
    3: 'Regular',
    4: 'Large',
    5: 'Virtual',
    6: 'Other',
    8: 'Small',
  }),
);

const parse = xmlParser(0);

/** Owners write titles and hints in HTML. */
function plainText(html: string | null): string | null {
  if (!html || !/[<&]/.test(html)) return html;
  const words = html
    .replace(/<(br\s*\/?|\/p|\/div|\/li)>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/</g, '&lt;');
  return textOf(parse(`<text>${words}</text>`), 'text');
}

/** The title first, since lists show the first line, then what a finder needs to know. */
export function cacheNotes(title: string | null, cache: XmlNode[]): string {
  const size = textOf(cache, 'container');
  const facts = Object.entries({
    Difficulty: textOf(cache, 'difficulty'),
    Terrain: textOf(cache, 'terrain'),
    Size: SIZES.get(size ?? '') ?? size,
  }).flatMap(([label, value]) => (value ? `${label} ${value}` : []));
  const hint = plainText(textOf(cache, 'encoded_hints') ?? textOf(cache, 'hint'));
  return [plainText(title), facts.join(' · '), hint && `Hint: ${hint}`].filter(Boolean).join('\n');
}

export function readLoc(children: XmlNode[], contents: Contents) {
  for (const waypoint of named(children, 'waypoint')) {
    const parts = childrenOf(waypoint, 'waypoint');
    const at = positionOf(named(parts, 'coord')[0], contents);
    const title = textOf(parts, 'name');
    const name = named(parts, 'name')[0]?.[':@']?.id?.trim() || title;
    const notes = cacheNotes(title, parts);
    const blank = { eleM: null, t: null, typeName: null, typeColour: null };
    if (at) contents.waypoints.push({ ...at, ...blank, name, notes, geocache: true });
  }
}
