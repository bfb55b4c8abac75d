import { useCallback, useMemo } from 'react';
import { useLoaded } from '@/components/app/hooks';
import { useScenePart } from '@/components/map/hooks';
import type { Course, Direction } from '@/lib/trails/course';
import { strokesOf } from '@/lib/trails/sketch';
import { openTrailPart } from '@/lib/trails/trailScene';

/** Draws a course boldly, with direction marks. */
export function useCourseLine(
  course: Course | null | undefined,
  colour: string,
  direction: Direction,
  shown = true,
) {
  const { value: strokes } = useLoaded(
    useCallback(async () => course && strokesOf(course.track), [course]),
  );
  useScenePart(
    'openTrail',
    useMemo(
      () => (strokes && shown ? openTrailPart(strokes, colour, direction) : null),
      [strokes, shown, colour, direction],
    ),
  );
}
