import { useMapState } from '@/components/app/context';
import { useTabBarHeight } from '@/components/app/useTabBarHeight';

/** The scale bar and credit, and those over the status strip. */
export const FOOTER_HEIGHT = { alone: 40, withStrip: 106 };

/** From the screen's bottom: to the top of the sheet or tab bar, and to the top of the map's footer. */
export function useMapFloor() {
  const sheet = useMapState((state) => state.covered.bottom);
  const tabBar = useTabBarHeight();
  const floor = sheet || tabBar;
  return { floor, footerTop: floor + (sheet ? FOOTER_HEIGHT.alone : FOOTER_HEIGHT.withStrip) };
}
