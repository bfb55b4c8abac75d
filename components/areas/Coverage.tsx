import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp, useSetting } from '@/components/app/context';
import { useLoaded } from '@/components/app/hooks';
import { useScenePart } from '@/components/map/hooks';
import { useTool } from '@/components/map/MapSheet';
import { Banner } from '@/components/ui/Banner';
import { isUnderWay } from '@/lib/areas/area';
import { gapsPart } from '@/lib/areas/areaScene';
import { gapsAlong, type Gap } from '@/lib/areas/coverage';
import { covers } from '@/lib/areas/ground';
import { numbered, stripsAlong } from '@/lib/areas/strip';
import { describeGaps, problemsOf, progressOf } from '@/lib/areas/words';
import type { Course } from '@/lib/trails/course';
import { METERS_PER_MILE } from '@/lib/units/format';

/** The stretches of a course that are not on the phone. They are marked on the map. */
export function useGaps(course: Course | null | undefined): Gap[] | undefined {
  const { downloads, library } = useApp();
  const { onTop } = useTool();
  const revision = useStore(downloads.state, (state) => state.revision);
  const { value: gaps } = useLoaded(
    useCallback(
      async () =>
        course && revision >= 0 ? gapsAlong(library.state.getState(), course.track) : undefined,
      [course, library, revision],
    ),
  );
  useScenePart(
    'trailGaps',
    useMemo(() => (gaps && onTop ? gapsPart(gaps) : null), [gaps, onTop]),
  );
  return gaps;
}

interface Props {
  name: string;
  lengthM: number;
  gaps: Gap[];
}

/** How much of a trail's map is on the phone, and one tap to get the rest. */
export function Coverage({ name, lengthM, gaps }: Props) {
  const { downloads, map, notices } = useApp();
  const units = useSetting('units');
  const { areas, active } = useStore(downloads.state);
  if (gaps.length === 0)
    return <Banner kind="good" text="The map of this whole trail is on the phone" />;

  const missingM = gaps.reduce((sum, gap) => sum + gap.toM - gap.fromM, 0);
  const percent = Math.floor((1 - missingM / lengthM) * 100);
  const title = percent > 0 ? describeGaps(gaps, units) : "This trail's map isn't downloaded";
  const wanted = gaps.filter((gap) => !gap.unmapped).map((gap) => gap.line);
  if (wanted.length === 0)
    return <Banner kind="caution" title={title} text="USGS has no map there" />;

  const coming = areas.find(
    (area) => isUnderWay(area) && wanted.some((line) => covers(area, line[line.length >> 1])),
  );
  if (coming)
    return (
      <Banner
        kind="caution"
        icon="download-outline"
        title={title}
        text={problemsOf(coming)[0] ?? progressOf(coming, active)}
      />
    );

  function fetchRest() {
    const requests = numbered(
      stripsAlong(wanted, METERS_PER_MILE / 2, 16),
      name,
      map.state.getState().source,
    );
    void notices.attempt("Couldn't start the download", downloads.add(requests));
  }
  return (
    <Banner
      kind="caution"
      icon="cloud-offline-outline"
      title={title}
      text={percent > 0 ? `${percent}% is on the phone` : undefined}
      action={{ label: percent > 0 ? 'Get the rest' : 'Get it', onPress: fetchRest }}
    />
  );
}
