import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { usePosition } from '@/components/app/context';
import { LAYOUT, usePalette, type Tone } from '@/components/ui/theme';
import { wrap180 } from '@/lib/geo/sphere';
import { arrowDeg } from '@/lib/position/guidance';
import { MAP_COLORS } from '@/lib/theme/tokens';
import { formatBearing } from '@/lib/units/format';

const TICKS = Array.from({ length: 35 }, (_, tick) => (tick + 1) * 10);
const VIEW_BOX = '-100 -100 200 200';

/** Turns its drawing to `degrees`, always the short way round. */
function Turned({ degrees, children }: { degrees: number; children: ReactNode }) {
  const [wound, setWound] = useState({ degrees, total: degrees });
  if (wound.degrees !== degrees)
    setWound({ degrees, total: wound.total + wrap180(degrees - wound.degrees) });
  const turn = useSharedValue(wound.total);
  useEffect(() => turn.set(withTiming(wound.total, { duration: 160 })), [turn, wound.total]);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${turn.get()}deg` }] }));
  return (
    <Animated.View style={[LAYOUT.overlay, style]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}

interface Props {
  /** From true north. */
  bearingDeg: number;
  size: number;
  tone?: Tone;
  withDial?: boolean;
}

/** Points along a bearing whichever way the phone is held. It is gray while the fix is stale. */
export function Arrow({ bearingDeg, size, tone = 'accent', withDial }: Props) {
  const palette = usePalette();
  const heading = usePosition((state) => Math.round(state.heading?.degrees ?? 0));
  const stale = usePosition((state) => state.stale);
  const degrees = arrowDeg(Math.round(bearingDeg), heading);
  return (
    <View
      accessible
      role="img"
      aria-label={`Direction arrow: ${formatBearing(degrees)}`}
      style={{ width: size, height: size, overflow: 'hidden' }}
    >
      {withDial && (
        <Turned degrees={-heading}>
          <Circle r={98} fill={palette.card} stroke={palette.line} strokeWidth={1.5} />
          {TICKS.map((tick) => (
            <Line
              key={tick}
              y1={-94}
              y2={tick % 90 ? -89 : -83}
              stroke={palette.softInk}
              strokeWidth={tick % 90 ? 0.8 : 2}
              transform={`rotate(${tick})`}
            />
          ))}
          <Path
            d="M-4.5-80V-92L4.5-80V-92"
            fill="none"
            stroke={palette.ink}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Turned>
      )}
      <Turned degrees={degrees}>
        <Path d="M0-74 46-2H17V66H-17V-2H-46Z" fill={stale ? MAP_COLORS.stale : palette[tone]} />
      </Turned>
    </View>
  );
}
