import type { Units } from '@/lib/settings/settings';
import { counted, formatDuration, formatNumber, listed, LONG_UNIT } from '@/lib/units/format';
import { missingExtras, missingTiles, type MapArea } from './area';
import type { Gap } from './coverage';
import type { DownloadsState } from './scheduler';

export const STATE_NAMES: Record<MapArea['state'], string> = {
  queued: 'Queued',
  downloading: 'Downloading',
  paused: 'Paused',
  complete: 'Complete',
  failed: 'Failed',
};

const REASONS: Record<NonNullable<MapArea['reason']>, string | null> = {
  user: null,
  offline: 'Waiting for a connection',
  busy: 'The map server is busy. This will carry on by itself.',
  storage: 'Not enough storage',
  noMap: 'USGS has no detailed map of this area',
  noAnswer: 'No map tiles arrived. If this network has a sign-in page, sign in first.',
  error: "The map couldn't be saved",
};

/** What a finished area holds. */
export const contentsOf = ({ storedCount, flags, trails, elevations }: MapArea) =>
  [
    counted(storedCount, 'tile'),
    flags.state === 'arrived' && counted(flags.count, 'flag'),
    trails.state === 'arrived' && counted(trails.count, 'trail'),
    elevations.state === 'arrived' && 'elevations',
    flags.state === 'tooLarge' && 'too large for flags and trails',
  ]
    .filter(Boolean)
    .join(' · ');

/** What stands between an area and being ready, a sentence each. */
export function problemsOf(area: MapArea): string[] {
  const reason = area.reason && REASONS[area.reason];
  if (area.state !== 'complete') return reason ? [reason] : [];
  const extras = listed(missingExtras(area));
  return [
    missingTiles(area) > 0 ? `${counted(missingTiles(area), 'tile')} missing` : '',
    extras && `${extras[0].toUpperCase()}${extras.slice(1)} missing`,
  ].filter(Boolean);
}

export function progressOf(area: MapArea, active: DownloadsState['active']): string {
  const done = `${formatNumber(area.storedCount + area.noMapCount)} of ${counted(area.tileCount, 'tile')}`;
  if (area.state !== 'downloading' || !active) return done;
  if (active.step !== 'tiles') return `The map is ready. Getting ${active.step}…`;
  return active.msLeft === null ? done : `${done} · about ${formatDuration(active.msLeft)} left`;
}

const GAPS_NAMED = 3;

/** "Miles 7.2–8.1 aren't downloaded". */
export function describeGaps(gaps: readonly Gap[], units: Units): string {
  const tenth = LONG_UNIT[units].meters / 10;
  const ranges: [number, number][] = [];
  for (const gap of gaps) {
    const from = Math.floor(gap.fromM / tenth);
    const to = Math.max(Math.round(gap.toM / tenth), from + 1);
    const last = ranges[ranges.length - 1];
    if (last && from <= last[1]) last[1] = to;
    else ranges.push([from, to]);
  }
  const named = ranges
    .slice(0, GAPS_NAMED)
    .map((range) => range.map((tenths) => formatNumber(tenths / 10, 1)).join('–'));
  if (ranges.length > GAPS_NAMED) named.push(counted(ranges.length - GAPS_NAMED, 'more part'));
  return `${units === 'metric' ? 'Kilometers' : 'Miles'} ${listed(named)} aren't downloaded`;
}
