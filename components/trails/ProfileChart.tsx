import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useSetting } from '@/components/app/context';
import { Text } from '@/components/ui/Text';
import { LAYOUT, usePalette } from '@/components/ui/theme';
import type { Gap } from '@/lib/areas/coverage';
import { clamp } from '@/lib/geo/bbox';
import { MAP_COLORS } from '@/lib/theme/tokens';
import type { Course, Direction } from '@/lib/trails/course';
import { profileOf, type Profile } from '@/lib/trails/profile';

const HEIGHT = 72;
const LABELS = { left: 52, right: 10, bottom: 18, top: 8 };
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  course: Course;
  gaps?: Gap[];
  /** Where the marker stands. */
  alongM?: number;
  /** Fades the part that lies behind someone going this way. */
  heading?: Direction;
  onDrag?(alongM: number): void;
}

/** Elevation against distance. It draws nothing for a course without elevations. */
export function ProfileChart({ course, gaps, alongM, heading, onDrag }: Props) {
  const palette = usePalette();
  const units = useSetting('units');
  const profile = useMemo(() => profileOf(course, units), [course, units]);
  const [width, setWidth] = useState(0);
  if (!profile) return null;

  const { lengthM } = course.figures;
  const share = (alongM ?? 0) / lengthM;
  const moveTo = (next: number) => onDrag?.(clamp(next, 0, 1) * lengthM);
  const follow = ({ x }: { x: number }) => moveTo((x - LABELS.left) / width);
  const drag = Gesture.Pan()
    .enabled(onDrag !== undefined)
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onBegin(follow)
    .onUpdate(follow);
  const eleM = alongM === undefined ? null : course.elevationAt(alongM);
  const x = share * width;
  const slider = {
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(share * 100),
  };

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS gives `role="slider"` no trait.
        accessibilityRole={onDrag ? 'adjustable' : 'image'}
        aria-label="Elevation profile"
        {...(onDrag && slider)}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(share + (nativeEvent.actionName === 'increment' ? 0.05 : -0.05))
        }
        style={styles.chart}
      >
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <Plot profile={profile} width={width} gaps={gaps} lengthM={lengthM} />}
          {heading && (
            <View
              style={[
                styles.behind,
                heading > 0 ? { left: 0, width: x } : { left: x, right: 0 },
                { backgroundColor: palette.page },
              ]}
            />
          )}
          {alongM !== undefined && (
            <View style={[styles.rule, { left: x, backgroundColor: palette.ink }]} />
          )}
          {eleM !== null && (
            <View
              style={[
                styles.marker,
                {
                  left: x,
                  bottom: profile.heightShare(eleM) * HEIGHT,
                  backgroundColor: heading ? MAP_COLORS.position : MAP_COLORS.control,
                },
              ]}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const Plot = memo(function Plot({
  profile,
  width,
  gaps,
  lengthM,
}: {
  profile: Profile;
  width: number;
  gaps?: Gap[];
  lengthM: number;
}) {
  const palette = usePalette();
  const y = (share: number) => (1 - share) * HEIGHT;
  const lines = profile.runs.map((run) =>
    run.map((point) => `${(point[0] * width).toFixed(1)} ${y(point[1]).toFixed(1)}`).join(' '),
  );
  const grounds = profile.runs.map((run, at) => `M${lines[at]}V${HEIGHT}H${run[0][0] * width}Z`);
  return (
    <View style={[LAYOUT.overlay, LAYOUT.untouchable]}>
      <Svg width={width} height={HEIGHT}>
        <Path d={grounds.join('')} fill={palette.accent} fillOpacity={0.16} />
        {profile.elevationTicks.map(({ share }) => (
          <Line
            key={share}
            x2={width}
            y1={y(share)}
            y2={y(share)}
            stroke={palette.softInk}
            strokeOpacity={0.25}
          />
        ))}
        {gaps?.map(({ fromM, toM }, at) => (
          <Rect
            key={at}
            x={(fromM / lengthM) * width}
            y={HEIGHT - 5}
            width={Math.max(2, ((toM - fromM) / lengthM) * width)}
            height={5}
            fill={MAP_COLORS.caution}
          />
        ))}
        <Path
          d={lines.map((line) => `M${line}`).join('')}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      {profile.elevationTicks.map(({ share, label }) => (
        <Text
          key={label}
          tone="softInk"
          maxFontSizeMultiplier={1}
          style={[styles.tick, styles.heightTick, { top: y(share) }]}
        >
          {label}
        </Text>
      ))}
      {profile.distanceTicks.map(({ share, label }) => (
        <Text
          key={label}
          tone="softInk"
          maxFontSizeMultiplier={1}
          centered
          style={[styles.tick, styles.distanceTick, { left: Math.min(share * width, width - 8) }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: {
    paddingLeft: LABELS.left,
    paddingRight: LABELS.right,
    paddingTop: LABELS.top,
    paddingBottom: LABELS.bottom,
  },
  plot: { height: HEIGHT },
  tick: { position: 'absolute', width: LABELS.left, fontSize: 11, lineHeight: 14 },
  heightTick: { left: -LABELS.left - 6, marginTop: -7, textAlign: 'right' },
  distanceTick: { top: HEIGHT + 4, marginLeft: -LABELS.left / 2 },
  behind: { position: 'absolute', top: 0, bottom: 0, opacity: 0.6 },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  marker: {
    position: 'absolute',
    width: 14,
    height: 14,
    margin: -7,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: MAP_COLORS.halo,
  },
});
