import type { LatLon } from '@/lib/geo/sphere';
import type { Scene } from './scene';
import type { Camera } from './viewport';

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 18.5;

/** Shows wherever there is no tile. */
export const BLANK_COLOR = '#E6E8E1';

export interface CameraMove {
  to: Camera;
  /** 0 jumps. */
  durationMs: number;
}

/** The contract of the component that draws the map. It fills its parent and never tilts. */
export interface MapViewProps {
  scene: Scene;
  /** Bundled PNG assets by the name that layers give as `icon-image`. */
  images: Record<string, number>;
  /** Bundled glyph assets of the label font by range, such as `0-255`. Other ranges are blank. */
  glyphs: Record<string, number>;
  /** Read once. */
  initialCamera: Camera;
  /** Each new object is one move to make. */
  move: CameraMove | null;
  /** How far up from the bottom the screen's own things reach. The view's own marks go above. */
  footerTop: number;
  /** On every frame of a movement. `byUser` is true when a gesture causes it. */
  onCameraChange(camera: Camera, byUser: boolean): void;
  onPress(at: LatLon): void;
  onLongPress(at: LatLon): void;
}
