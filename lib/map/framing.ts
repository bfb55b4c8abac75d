import { clamp, type Bbox } from '@/lib/geo/bbox';
import { latAt, mercatorX, mercatorY } from '@/lib/geo/mercator';
import type { LatLon } from '@/lib/geo/sphere';
import { MIN_ZOOM } from './mapView';
import { fromScreen, worldSize, type Camera, type Viewport } from './viewport';

/** How much of the map lies under controls at the top, and under a sheet at the bottom. */
export interface Covered {
  top: number;
  bottom: number;
}

/** A point, at a zoom or at the present one, or a box to fit. */
export type Subject = { at: LatLon; zoom?: number; northUp?: boolean } | { bbox: Bbox };

/** With no sheet, a box keeps clear of a bar under the controls, and of the strip and the tabs. */
const WITHOUT_SHEET = { top: 56, bottom: 200 };
const MARGIN = 24;
const SIDE_MARGIN = 80;
const CLOSEST_FIT = 15;

export const hidesMap = (covered: Covered, view: Viewport) => covered.bottom > view.height * 0.8;

/** The camera that puts `subject` in the middle of the map's uncovered part. */
export function frame(view: Viewport, bySheet: Covered, subject: Subject): Camera {
  const bare = 'bbox' in subject && bySheet.bottom === 0;
  const covered = bare
    ? { top: bySheet.top + WITHOUT_SHEET.top, bottom: WITHOUT_SHEET.bottom }
    : bySheet;
  const { at, zoom, bearing } =
    'bbox' in subject
      ? fit(view, covered, subject.bbox)
      : {
          at: subject.at,
          zoom: subject.zoom ?? view.zoom,
          bearing: subject.northUp ? 0 : view.bearing,
        };
  const lift = covered.bottom > 0 ? (covered.bottom - covered.top) / 2 : 0;
  const centered = { ...view, lat: at.lat, lon: at.lon, zoom, bearing };
  return {
    ...fromScreen(centered, { x: view.width / 2, y: view.height / 2 + lift }),
    zoom,
    bearing,
  };
}

function fit(view: Viewport, covered: Covered, [west, south, east, north]: Bbox) {
  const width = view.width - 2 * SIDE_MARGIN;
  const height = view.height - covered.top - covered.bottom - 2 * MARGIN;
  const scale = Math.min(
    Math.max(width, 80) / (mercatorX(east) - mercatorX(west)),
    Math.max(height, 80) / (mercatorY(south) - mercatorY(north)),
  );
  return {
    at: { lat: latAt((mercatorY(south) + mercatorY(north)) / 2), lon: (west + east) / 2 },
    zoom: clamp(Math.log2(scale / worldSize(0)), MIN_ZOOM, CLOSEST_FIT),
    bearing: 0,
  };
}
