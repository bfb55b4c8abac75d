import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useApp, useSetting } from '@/components/app/context';
import { useLoaded } from '@/components/app/hooks';
import { Coverage, useGaps } from '@/components/areas/Coverage';
import { OffTheMap } from '@/components/flags/SpotFacts';
import { ItemActions, ORIGIN_NAMES } from '@/components/items/ItemActions';
import { MapSheet, useTool } from '@/components/map/MapSheet';
import { TypeBadge, useTypeOf } from '@/components/types/TypeBadge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Figures } from '@/components/ui/Figures';
import { Loading } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { LAYOUT } from '@/components/ui/theme';
import { drape } from '@/lib/elevation/drape';
import type { LatLon } from '@/lib/geo/sphere';
import { reachesUs } from '@/lib/geo/usExtent';
import { straightMeters } from '@/lib/routing/route';
import { modeOf, travelMs } from '@/lib/routing/travel';
import { buildCourse } from '@/lib/trails/course';
import { formatClimb } from '@/lib/trails/profile';
import { reverseTrail } from '@/lib/trails/reverse';
import { sketchBounds } from '@/lib/trails/sketch';
import type { Trail } from '@/lib/trails/trail';
import { formatDistance, formatDuration, formatHeight } from '@/lib/units/format';
import { ProbeOnChart, ProbeOnMap } from './TrailProbe';
import { useCourseLine } from './useCourseLine';

/** The trail's points, with heights from whatever grids are on the phone by now. */
function useCourse(trail: Trail) {
  const { grids, library } = useApp();
  const [{ trackId, pointCount, name }] = useState(trail);
  const gridBytes = useStore(library.state, ({ areas }) =>
    areas.all().reduce((sum, area) => sum + area.elevations.count, 0),
  );
  return useLoaded(
    useCallback(async () => {
      const track = await library.track({ trackId, pointCount, name });
      return buildCourse(gridBytes > 0 ? await drape(grids, track) : track);
    }, [grids, library, trackId, pointCount, name, gridBytes]),
  );
}

export function TrailSheet({ trail, tappedAt }: { trail: Trail; tappedAt?: LatLon }) {
  const { follower, library, map, notices, tools } = useApp();
  const { onTop } = useTool();
  const units = useSetting('units');
  const type = useTypeOf(trail);
  const { value: course, failure } = useCourse(trail);
  const gaps = useGaps(course);
  const [probe] = useState(() => createStore(() => 0));
  const [bbox] = useState(() => sketchBounds(trail.sketch));
  const inUs = reachesUs(bbox);
  const straightM = useMemo(() => (course ? straightMeters(course.track) : 0), [course]);
  useCourseLine(course, type.colour, 1);
  useEffect(() => (inUs ? map.show({ bbox }) : undefined), [map, bbox, inUs]);
  useEffect(
    () => course && tappedAt && probe.setState(course.alongAt(tappedAt, 1), true),
    [course, tappedAt, probe],
  );

  const { gainM, lossM, minEleM, maxEleM } = course?.figures ?? trail;

  const tookMs = trail.timing?.elapsedMs ?? trail.durationMs;

  return (
    <>
      {course && onTop && <ProbeOnMap course={course} probe={probe} />}
      <MapSheet
        title={trail.name}
        subtitle={`${type.name} · ${ORIGIN_NAMES[trail.origin]}`}
        leading={<TypeBadge type={type} />}
        actions={
          <>
            <ItemActions
              item={trail}
              onEdit={() => tools.push({ kind: 'editTrail', trailId: trail.id })}
            />
            <Button
              kind="primary"
              label="Follow"
              onPress={() => follower.start({ trailId: trail.id })}
            />
          </>
        }
      >
        <Figures
          figures={[
            {
              icon: 'resize-outline',
              label: 'Length',
              value: formatDistance(trail.lengthM, units),
            },
            {
              icon: 'trending-up-outline',
              label: 'Gain',
              value: formatClimb(course, gainM, units),
            },
            {
              icon: 'trending-down-outline',
              label: 'Loss',
              value: formatClimb(course, lossM, units),
            },
            {
              icon: 'time-outline',
              label: tookMs ? 'Time' : 'Est. time',
              value: formatDuration(tookMs || travelMs(modeOf(trail.typeId), trail.lengthM, gainM)),
            },
          ]}
        />
        {failure && <Banner kind="danger" text={failure} />}
        {course ? (
          <ProbeOnChart course={course} probe={probe} gaps={gaps} />
        ) : (
          !failure && <Loading label="Reading the trail…" />
        )}
        {!inUs ? (
          <OffTheMap />
        ) : (
          gaps && <Coverage name={trail.name} lengthM={trail.lengthM} gaps={gaps} />
        )}
        {straightM > 0 && (
          <Banner
            kind="caution"
            text={`${formatDistance(straightM, units)} of this route is a straight line, drawn dashed, that follows no trail.`}
          />
        )}
        <View style={LAYOUT.wrap}>
          {inUs && (
            <Chip
              label="Download along this trail"
              icon="download-outline"
              onPress={() => tools.push({ kind: 'strip', trailId: trail.id })}
            />
          )}
          <Chip
            label="Reverse"
            icon="swap-horizontal-outline"
            onPress={() =>
              notices.attempt("Couldn't reverse the trail", reverseTrail(library, trail))
            }
          />
        </View>
        <Figures
          figures={[
            { icon: 'arrow-down-outline', label: 'Lowest', value: formatHeight(minEleM, units) },
            { icon: 'arrow-up-outline', label: 'Highest', value: formatHeight(maxEleM, units) },
            ...(trail.timing
              ? [
                  {
                    icon: 'walk-outline',
                    label: 'Moving time',
                    value: formatDuration(trail.timing.movingMs),
                  } as const,
                ]
              : []),
          ]}
        />
        {trail.notes !== '' && <Text selectable>{trail.notes}</Text>}
      </MapSheet>
    </>
  );
}
