import type { Figure } from '@/components/ui/Figures';
import type { Units } from '@/lib/settings/settings';
import type { Course } from '@/lib/trails/course';
import { formatClimb } from '@/lib/trails/profile';

export function climbFigures(course: Course | null | undefined, units: Units): Figure[] {
  return [
    {
      icon: 'trending-up-outline',
      label: 'Climb',
      value: formatClimb(course, course?.figures.gainM, units),
    },
    {
      icon: 'trending-down-outline',
      label: 'Descent',
      value: formatClimb(course, course?.figures.lossM, units),
    },
  ];
}
