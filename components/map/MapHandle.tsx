import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useMapState } from '@/components/app/context';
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
  const view = useMapState((state) => state.view);
  const { x, y } = toScreen(view, at);
  // From the finger to the handle's middle, so that it does not jump when taken hold of.
  const grip = useRef({ x: 0, y: 0 });

  function takeHold({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    grip.current = { x: x - pageX, y: y - pageY };
  }

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const to = fromScreen(view, { x: pageX + grip.current.x, y: pageY + grip.current.y });
    onDrag(to, FINGER_POINTS * metersPerPoint(view));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.handle, { left: x, top: y }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={takeHold}
      onResponderMove={follow}
      onResponderRelease={onDrop}
      onResponderTerminate={onDrop}
    >
      {children}
    </View>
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
