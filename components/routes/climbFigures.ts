import type { Figure } from '@/components/ui/Figures';
import type { Units } from '@/lib/settings/settings';
import type { Course } from '@/lib/trails/course';
import { formatHeight } from '@/lib/units/format';

export function climbFigures(course: Course | null | undefined, units: Units): Figure[] {
  const known = course && course.figures.minEleM !== null ? course.figures : null;
  return [
    {
      icon: 'trending-up-outline',
      label: 'Climb',
      value: formatHeight(known && known.gainM, units),
    },
    {
      icon: 'trending-down-outline',
      label: 'Descent',
      value: formatHeight(known && known.lossM, units),
    },
  ];
}
