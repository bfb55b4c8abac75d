import type { Units } from '@/lib/settings/settings';
import { formatNumber, LONG_UNIT, SHORT_UNIT } from '@/lib/units/format';

/** The longest round distance that fits in `mostPoints`, and how long its bar is. */
export function scaleBar(metersPerPoint: number, mostPoints: number, units: Units) {
  const mostM = metersPerPoint * mostPoints;
  const unit = mostM >= LONG_UNIT[units].meters ? LONG_UNIT[units] : SHORT_UNIT[units];
  const value = roundDown(mostM / unit.meters);
  return {
    label: `${formatNumber(value)} ${unit.name}`,
    points: Math.round((value * unit.meters) / metersPerPoint),
  };
}

/** The largest of 1, 2, 5, 10, 20 … or of their tenths that is no more than `most`. */
export function roundDown(most: number): number {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find((digit) => digit * power <= most) ?? 1);
}
