import type { Flag } from '@/lib/flags/flag';
import type { Item } from '@/lib/items/item';
import { segmentsOf, type Track, type TrackPoint } from '@/lib/trails/track';
import type { Trail } from '@/lib/trails/trail';
import type { ItemType } from '@/lib/types/itemType';
import { toMeters } from '@/lib/units/format';
import { STRAIGHT_POINT } from './readGpx';

const POINTS_PER_PIECE = 500;

export const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Hachure" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpx_style="http://www.topografix.com/GPX/gpx_style/0/2" xmlns:hachure="urn:hachure:gpx:1">
`;
export const GPX_END = '</gpx>\n';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

/** XML cannot hold most control characters in any form, so they become their printed symbols. */
const escaped = (text: string) =>
  text
    .replace(/[&<>\r]/g, (mark) => ENTITIES[mark])
    .replace(/[\x00-\x08\x0B\x0C\x0E-\x1F]/g, (control) =>
      String.fromCharCode(0x2400 + control.charCodeAt(0)),
    )
    .replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF\uFFFE\uFFFF]/g, (unit) =>
      unit.length > 1 ? unit : '\uFFFD',
    );

const element = (name: string, text: string | null) =>
  text ? `<${name}>${escaped(text)}</${name}>` : '';

/** Up to the point's name, in the schema's order. The schema has no longitude of +180. */
function pointStart(
  tag: string,
  { lat, lon, eleM, t }: Pick<TrackPoint, 'lat' | 'lon' | 'eleM' | 't'>,
) {
  const east = lon.toFixed(7).replace(/^180/, '-180');
  const height = eleM === null ? '' : `<ele>${eleM.toFixed(2)}</ele>`;
  const time = t === null ? '' : `<time>${new Date(t).toISOString()}</time>`;
  return `<${tag} lat="${lat.toFixed(7)}" lon="${east}">${height}${time}`;
}

const description = ({ name, notes }: Item, type: ItemType, style = '') =>
  element('name', name) +
  element('desc', notes) +
  element('type', type.name) +
  `<extensions>${style}<hachure:typeColor>${type.colour}</hachure:typeColor></extensions>`;

export function flagXml(flag: Flag, type: ItemType): string {
  const point = { ...flag, eleM: toMeters(flag.elevationFt), t: Date.parse(flag.createdAt) };
  return `${pointStart('wpt', point)}${description(flag, type)}</wpt>\n`;
}

const trackPointXml = (point: TrackPoint) =>
  `${pointStart('trkpt', point)}${point.straight ? element('type', STRAIGHT_POINT) : ''}</trkpt>\n`;

/** In pieces, so that a long trail is never in memory as one text. */
export function* trailXml(trail: Trail, type: ItemType, track: Track): Iterable<string> {
  const style = `<gpx_style:line><gpx_style:color>${type.colour.slice(1)}</gpx_style:color></gpx_style:line>`;
  yield `<trk>${description(trail, type, style)}\n`;
  for (const points of segmentsOf(track)) {
    yield '<trkseg>\n';
    for (let at = 0; at < points.length; at += POINTS_PER_PIECE) {
      yield points
        .slice(at, at + POINTS_PER_PIECE)
        .map(trackPointXml)
        .join('');
    }
    yield '</trkseg>\n';
  }
  yield '</trk>\n';
}
