import { boundsOf, clamp, type Bbox } from '@/lib/geo/bbox';
import { wrap180 } from '@/lib/geo/sphere';
import type { Covered } from '@/lib/map/framing';
import { fromScreen, type ScreenPoint, type Size, type Viewport } from '@/lib/map/viewport';

/** The rectangle of Download area, in points on the screen. */
export type Frame = Record<'left' | 'right' | 'top' | 'bottom', number>;

const MARGIN = 32;
const EDGE = 12;
const SMALLEST = 48;

export const CORNERS = [
  { name: 'Northwest', x: 'left', y: 'top' },
  { name: 'Northeast', x: 'right', y: 'top' },
  { name: 'Southeast', x: 'right', y: 'bottom' },
  { name: 'Southwest', x: 'left', y: 'bottom' },
] as const;

/** The frame that the user has dragged, or else one that fills the view, kept above the sheet. */
export function frameWithin({ width, height }: Size, covered: Covered, dragged?: Frame): Frame {
  const floor = height - covered.bottom - EDGE;
  const frame = dragged ?? {
    left: MARGIN,
    right: width - MARGIN,
    top: covered.top + MARGIN - EDGE,
    bottom: floor - MARGIN,
  };
  const bottom = Math.min(frame.bottom, floor);
  return { ...frame, top: Math.min(frame.top, bottom - SMALLEST), bottom };
}

/** A corner stays on the uncovered map, and never crosses the opposite one. */
export function withCornerAt(
  frame: Frame,
  corner: (typeof CORNERS)[number],
  to: ScreenPoint,
  size: Size,
  covered: Covered,
): Frame {
  const x = clamp(to.x, EDGE, size.width - EDGE);
  const y = clamp(to.y, covered.top + EDGE, size.height - covered.bottom - EDGE);
  return {
    ...frame,
    [corner.x]:
      corner.x === 'left'
        ? Math.min(x, frame.right - SMALLEST)
        : Math.max(x, frame.left + SMALLEST),
    [corner.y]:
      corner.y === 'top' ? Math.min(y, frame.bottom - SMALLEST) : Math.max(y, frame.top + SMALLEST),
  };
}

/** An area cannot cross 180°, so one that would ends there. */
export const groundUnder = (view: Viewport, frame: Frame): Bbox =>
  boundsOf(
    CORNERS.map((corner) => {
      const { lat, lon } = fromScreen(view, { x: frame[corner.x], y: frame[corner.y] });
      return { lat, lon: clamp(view.lon + wrap180(lon - view.lon), -180, 180) };
    }),
  );
