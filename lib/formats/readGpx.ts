import { trackPoint, type Track, type TrackPoint } from '@/lib/trails/track';
import { decimal, positionOf, type Contents, type Described, type FileTrail } from './contents';
import { cacheNotes } from './geocache';
import { childrenOf, inside, named, NESTING_LIMIT, textOf, xmlParser, type XmlNode } from './xml';

/** The `type` of a track point that ends a step of a planned straight leg. */
export const STRAIGHT_POINT = 'straight';

const POINT_DEPTH = 4;
const parsePointBody = xmlParser(POINT_DEPTH);

/**
 * A track point comes from the parser as validated text. Nearly all are just an elevation and a
 * time, perhaps with a few sensor readings after them; any other goes back through the parser.
 */
const USUAL_POINT = new RegExp(
  String.raw`^\s*(?:<ele>([^<&]*)</ele>\s*)?(?:<time>([^<&]*)</time>\s*)?` +
    String.raw`(?:<extensions>(?:[^<]*<){1,${2 * (NESTING_LIMIT - POINT_DEPTH - 1)}}/extensions>\s*)?$`,
);

function elevationOf(text: string | null | undefined, contents: Contents): number | null {
  if (!text) return null;
  const meters = decimal(text);
  if (Math.abs(meters) < 100_000) return meters;
  if (text.trim()) contents.unusableValues++;
  return null;
}

function timeOf(text: string | null | undefined, contents: Contents): number | null {
  if (!text?.trim()) return null;
  // GPX times are UTC, also when they do not say so.
  const iso =
    text[10] === 'T' && text[text.length - 1] === 'Z'
      ? text
      : text
          .trim()
          .replace(' ', 'T')
          .replace(/(T[\d:.]+)$/, '$1Z');
  const time = iso[4] === '-' ? Date.parse(iso) : NaN;
  if (!Number.isNaN(time)) return time;
  contents.unusableValues++;
  return null;
}

function pointOf(node: XmlNode, parts: XmlNode[], contents: Contents): TrackPoint | null {
  const at = positionOf(node, contents);
  if (!at) return null;
  const eleM = elevationOf(textOf(parts, 'ele'), contents);
  const point = trackPoint(at.lat, at.lon, eleM, timeOf(textOf(parts, 'time'), contents));
  point.straight = textOf(parts, 'type') === STRAIGHT_POINT;
  return point;
}

function trackPointOf(node: XmlNode, contents: Contents): TrackPoint | null {
  const body = childrenOf(node, 'trkpt')[0]?.['#text'] ?? '';
  const usual = USUAL_POINT.exec(body);
  if (!usual) return pointOf(node, parsePointBody(body), contents);
  const at = positionOf(node, contents);
  return (
    at && trackPoint(at.lat, at.lon, elevationOf(usual[1], contents), timeOf(usual[2], contents))
  );
}

function describe(parts: XmlNode[]): Described {
  const colour = textOf(inside(parts, 'extensions'), 'typeColor');
  return {
    name: textOf(parts, 'name'),
    notes: [...new Set([textOf(parts, 'desc'), textOf(parts, 'cmt')])].filter(Boolean).join('\n'),
    typeName: textOf(parts, 'type'),
    typeColour: colour && /^#[0-9A-F]{6}$/i.test(colour) ? colour : null,
  };
}

function readWaypoint(node: XmlNode, contents: Contents) {
  const parts = childrenOf(node, 'wpt');
  const point = pointOf(node, parts, contents);
  if (!point) return;
  const { lat, lon, eleM, t } = point;
  const described = describe(parts);
  const extended = [...parts, ...inside(parts, 'extensions')];
  const cache = [...inside(extended, 'cache'), ...inside(extended, 'terracache')];
  if (cache.length > 0)
    described.notes = cacheNotes(textOf(cache, 'name') ?? described.notes, cache);
  const geocache = cache.length > 0 || /^geocache\|/i.test(described.typeName ?? '');
  contents.waypoints.push({ ...described, lat, lon, eleM, t, geocache });
}

function startSegment({ points, segmentStarts }: Track) {
  if (segmentStarts[segmentStarts.length - 1] !== points.length) segmentStarts.push(points.length);
}

function readTrail(parts: XmlNode[], continued: number, contents: Contents) {
  const described = describe(parts);
  if (!continued) contents.trails.push({ ...described, track: { points: [], segmentStarts: [0] } });
  const trail: FileTrail = contents.trails[contents.trails.length - 1];
  for (const [field, value] of Object.entries(described))
    if (value) Object.assign(trail, { [field]: value });
  const { points } = trail.track;

  named(parts, 'trkseg').forEach((segment, index) => {
    if (index > 0 || continued < 2) startSegment(trail.track);
    for (const node of childrenOf(segment, 'trkseg')) {
      const point = node.trkpt ? trackPointOf(node, contents) : null;
      if (point) points.push(point);
    }
  });

  for (const node of named(parts, 'rtept')) {
    const inner = childrenOf(node, 'rtept');
    // Garmin puts the shape of the road between two route points here.
    const shaping = named(inside(inside(inner, 'extensions'), 'RoutePointExtension'), 'rpt');
    const found = [
      pointOf(node, inner, contents),
      ...shaping.map((rpt) => pointOf(rpt, [], contents)),
    ];
    for (const point of found) if (point) points.push(point);
  }
}

/** Adds one slice of a GPX file to `contents`. */
export function readGpx(children: XmlNode[], continued: number, contents: Contents) {
  children.forEach((node, index) => {
    if (node.wpt) readWaypoint(node, contents);
    const kind = node.trk ? 'trk' : 'rte';
    if (node[kind]) readTrail(childrenOf(node, kind), index === 0 ? continued : 0, contents);
  });
}
