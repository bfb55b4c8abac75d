import { between } from './bilinear';
import { distanceM, wrap180, type LatLon } from './sphere';

export interface Sample extends LatLon {
  /** From the start of the first line, not counting the gaps between lines. */
  alongM: number;
}

export const pointBetween = (from: LatLon, to: LatLon, share: number): LatLon => ({
  lat: between(from.lat, to.lat, share),
  lon: wrap180(from.lon + wrap180(to.lon - from.lon) * share),
});

/** The ends of each line, and points at most `spacingM` apart along it. */
export function samplesAlong(lines: readonly (readonly LatLon[])[], spacingM: number): Sample[] {
  const samples: Sample[] = [];
  let alongM = 0;
  const mark = ({ lat, lon }: LatLon, at: number) => samples.push({ lat, lon, alongM: at });
  for (const line of lines) {
    mark(line[0], alongM);
    let nextM = alongM + spacingM;
    for (let at = 1; at < line.length; at++) {
      const stepM = distanceM(line[at - 1], line[at]);
      for (; nextM < alongM + stepM; nextM += spacingM) {
        mark(pointBetween(line[at - 1], line[at], (nextM - alongM) / stepM), nextM);
      }
      alongM += stepM;
    }
    mark(line[line.length - 1], alongM);
  }
  return samples;
}
