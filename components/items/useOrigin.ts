import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApp } from '@/components/app/context';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import type { PositionState } from '@/lib/position/position';

const SAME_PLACE_M = 3;

/**
 * Where the user stood when the screen came up. A list is measured from there, so that it holds
 * still under the finger, and the GPS runs only until it has given one fresh fix.
 */
export function useOrigin(): LatLon | null {
  const { position } = useApp();
  const focused = useIsFocused();
  const [origin, setOrigin] = useState<LatLon | null>(() => position.state.getState().fix);

  useEffect(() => {
    if (!focused) return;
    const stops = [position.watchFix(), position.state.subscribe(take)];
    const stop = () => stops.forEach((each) => each());
    function take({ fix, stale }: PositionState) {
      if (!fix || stale) return;
      setOrigin((last) => (last && distanceM(last, fix) < SAME_PLACE_M ? last : fix));
      stop();
    }
    take(position.state.getState());
    return stop;
  }, [focused, position]);

  return origin;
}
