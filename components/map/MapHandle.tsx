import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useApp, useMapState } from '@/components/app/context';
import type { LatLon } from '@/lib/geo/sphere';
import { fromScreen, metersPerPoint, toScreen } from '@/lib/map/viewport';
import { TARGET } from '@/lib/theme/tokens';
import { FINGER_POINTS } from './MapCanvas';

interface Props {
  label: string;
  at: LatLon;
  onDrag(to: LatLon, reachM: number): void;
  onDrop?(): void;
  /** Without any, the handle is an invisible grip on something that the map draws. */
  children?: ReactNode;
}

/** A point on the ground that can be dragged. */
export function MapHandle({ label, at, onDrag, onDrop, children }: Props) {
  const { map } = useApp();
  const view = useMapState((state) => state.view);
  const { x, y } = toScreen(view, at);
  // From the finger to the handle's middle, so that it does not jump when taken hold of.
  const [grip] = useState({ x: 0, y: 0 });
  function follow({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) {
    const now = map.state.getState().view;
    onDrag(
      fromScreen(now, { x: absoluteX + grip.x, y: absoluteY + grip.y }),
      FINGER_POINTS * metersPerPoint(now),
    );
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteX, absoluteY }) =>
      Object.assign(grip, { x: x - absoluteX, y: y - absoluteY }),
    )
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(() => onDrop?.());

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={[styles.handle, { left: x, top: y }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: TARGET.least,
    height: TARGET.least,
    margin: -TARGET.least / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
