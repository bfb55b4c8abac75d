import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useSetting } from '@/components/app/context';
import { useMapPress, useScenePart } from '@/components/map/hooks';
import { MapHandle } from '@/components/map/MapHandle';
import { Banner } from '@/components/ui/Banner';
import { Note, Text } from '@/components/ui/Text';
import type { Gap } from '@/lib/areas/coverage';
import type { LatLon } from '@/lib/geo/sphere';
import { SPACE } from '@/lib/theme/tokens';
import type { Course } from '@/lib/trails/course';
import { probePart } from '@/lib/trails/trailScene';
import { formatDistance, formatHeight, formatNumber } from '@/lib/units/format';
import { ProfileChart } from './ProfileChart';

interface Props {
  course: Course;
  /** How far along the chosen point is. It is a store so that a drag redraws only what shows it. */
  probe: StoreApi<number>;
}

/** The chosen point on the map. It can be dragged along the trail, or set by a tap on the line. */
export function ProbeOnMap({ course, probe }: Props) {
  const alongM = useStore(probe);
  const spot = useMemo(() => course.spotAt(alongM), [course, alongM]);
  const moveTo = (at: LatLon, reachM: number) =>
    probe.setState(course.alongAt(at, reachM / 3, alongM), true);
  useScenePart(
    'probe',
    useMemo(() => probePart(spot), [spot]),
  );
  useMapPress('openTrail', (at, reachM) => {
    const onLine = (course.line.nearest(at)?.offM ?? Infinity) <= reachM;
    if (onLine) moveTo(at, reachM);
    return onLine;
  });
  return <MapHandle label="Point on the trail" at={spot} onDrag={moveTo} />;
}

/** The chosen point in figures, and on the profile. */
export function ProbeOnChart({ course, probe, gaps }: Props & { gaps?: Gap[] }) {
  const units = useSetting('units');
  const alongM = useStore(probe);
  const { eleM, grade } = course.spotAt(alongM);
  const figures = [
    `${formatDistance(alongM, units)} from start`,
    eleM !== null && formatHeight(eleM, units),
    grade !== null && `${formatNumber(grade * 100)}% grade`,
  ];
  return (
    <View>
      <View role="group" aria-label="At this point" style={styles.readout}>
        <Note>At this point</Note>
        <Text variant="heading" style={styles.figures}>
          {figures.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ProfileChart
        course={course}
        gaps={gaps}
        alongM={alongM}
        onDrag={(meters) => probe.setState(meters, true)}
      />
      {course.figures.minEleM === null && (
        <Banner
          icon="analytics-outline"
          text="This trail has no elevations. Downloading its map brings them."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  figures: { fontSize: 17 },
});
