import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useLibrary, usePosition, useSetting } from '@/components/app/context';
import { Coverage, useGaps } from '@/components/areas/Coverage';
import { useScenePart } from '@/components/map/hooks';
import { MapSheet, useTool } from '@/components/map/MapSheet';
import { Arrow } from '@/components/navigate/Arrow';
import { Daylight } from '@/components/position/Daylight';
import { FixWarning } from '@/components/position/LocationState';
import { ProfileChart } from '@/components/trails/ProfileChart';
import { useCourseLine } from '@/components/trails/useCourseLine';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { Loading } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { LAYOUT, usePalette } from '@/components/ui/theme';
import type { Progress } from '@/lib/follow/follower';
import { boundsOf } from '@/lib/geo/bbox';
import { bearingDeg } from '@/lib/geo/sphere';
import { WALKING_ZOOM } from '@/lib/map/mapControl';
import { beeline } from '@/lib/position/positionScene';
import { modeOf, travelMs } from '@/lib/routing/travel';
import { CORNER, MAP_COLORS, PALETTES, SPACE } from '@/lib/theme/tokens';
import { formatClimb } from '@/lib/trails/profile';
import { typeOf } from '@/lib/types/itemType';
import { compassPoint, formatDistance, formatDuration } from '@/lib/units/format';

const AT_THE_END_M = 15;
const RECORD_LABELS = { idle: 'Record too', recording: 'Recording', paused: 'Recording paused' };
const wayBackPart = beeline('way-back', PALETTES.light.danger);

export function FollowTool() {
  const { follower, map, position, recorder, recordsInBackground, services, tools } = useApp();
  const units = useSetting('units');
  const types = useLibrary('types');
  const trails = useLibrary('trails');
  const goal = useStore(follower.goal);
  const { course, progress } = useStore(follower.state);
  const alertsInPocket = useStore(recordsInBackground);
  const otherTrailOpen = useStore(tools.state, (stack) =>
    stack.some(({ kind }) => kind === 'trail'),
  );
  const trail = goal && !goal.backtrackFrom ? trails.get(goal.trailId) : undefined;
  const name = trail?.name ?? 'Backtrack';
  const { onTop } = useTool();
  const recorderStatus = useStore(recorder.state, ({ status }) => status);
  const gaps = useGaps(course);

  useEffect(() => services.system.holdAwake(), [services]);
  useEffect(() => position.watchFix(), [position]);
  useEffect(() => {
    if (!course || !onTop) return;
    const { fix } = position.state.getState();
    if (fix) map.follow(fix, Math.max(map.state.getState().view.zoom, WALKING_ZOOM + 1));
    else map.show({ bbox: boundsOf(course.track.points) });
  }, [course, onTop, map, position]);
  useCourseLine(
    course,
    trail ? typeOf(types, 'trail', trail.typeId).colour : MAP_COLORS.accent,
    progress?.direction ?? 1,
    !otherTrailOpen,
  );
  useScenePart(
    'wayBack',
    useMemo(
      () => (progress?.offTrail ? wayBackPart(progress.from, progress.nearest) : null),
      [progress],
    ),
  );

  const left = progress ?? course?.leftFrom(0, 1);
  const toGoM = (left?.leftM ?? 0) + (progress?.offTrail ? progress.offM : 0);
  const timeMs = left ? travelMs(modeOf(trail?.typeId ?? ''), toGoM, left.climbLeftM) : null;
  const arrived = progress !== null && toGoM < AT_THE_END_M;

  return (
    <MapSheet
      title={name}
      subtitle={
        !trail
          ? 'Following your recording home'
          : progress?.direction === -1
            ? 'Following toward its start'
            : 'Following'
      }
      onClose={follower.stop}
      pinned={
        <>
          {progress?.offTrail && <OffTrail progress={progress} />}
          <FixWarning />
          <Figures
            figures={[
              {
                icon: 'resize-outline',
                label: 'Distance left',
                value: formatDistance(left?.leftM ?? null, units),
              },
              {
                icon: 'trending-up-outline',
                label: 'Climb left',
                value: formatClimb(course, left?.climbLeftM, units),
              },
              { icon: 'time-outline', label: 'Time left', value: formatDuration(timeMs) },
            ]}
          />
        </>
      }
      actions={
        <>
          <Button
            label={RECORD_LABELS[recorderStatus]}
            kind={recorderStatus === 'idle' ? 'plain' : 'danger'}
            icon={recorderStatus === 'paused' ? 'pause' : 'radio-button-on-outline'}
            onPress={() => tools.push({ kind: 'record' })}
          />
          <Button kind="primary" label="End" onPress={follower.stop} />
        </>
      }
    >
      {arrived && (
        <Banner
          kind="good"
          text={trail ? 'You have reached the end' : 'You are back where you started'}
        />
      )}
      {course && gaps && gaps.length > 0 && (
        <Coverage name={name} lengthM={course.figures.lengthM} gaps={gaps} />
      )}
      {course && timeMs !== null && !arrived && (
        <Daylight place={progress?.from ?? course.track.points[0]} travelMs={timeMs} />
      )}
      {course ? (
        <ProfileChart
          course={course}
          gaps={gaps}
          alongM={progress?.alongM}
          heading={progress?.direction}
        />
      ) : (
        <Loading label="Reading the trail…" />
      )}
      {!alertsInPocket && (
        <Banner
          icon="phone-portrait-outline"
          text="Follow needs the screen on, unless you are recording in the background."
        />
      )}
    </MapSheet>
  );
}

function OffTrail({ progress: { from, nearest, offM } }: { progress: Progress }) {
  const bearing = bearingDeg(from, nearest);
  const hasHeading = usePosition((state) => state.heading !== null);
  return (
    <View
      role="alert"
      style={[LAYOUT.line, styles.alert, { backgroundColor: usePalette().dangerWash }]}
    >
      {hasHeading && <Arrow bearingDeg={bearing} size={52} tone="danger" />}
      <View style={LAYOUT.fill}>
        <Text variant="heading" tone="danger">
          Off the trail
        </Text>
        <Text variant="small" tone="danger">
          It is {formatDistance(offM, useSetting('units'))} to the {compassPoint(bearing)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { minHeight: 56, paddingHorizontal: SPACE.md, borderRadius: CORNER.control },
});
