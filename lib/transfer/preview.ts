import type { Bbox } from '@/lib/geo/bbox';
import type { ItemKind } from '@/lib/types/itemType';
import { counted } from '@/lib/units/format';

export interface Counts {
  areas: number;
  flags: number;
  trails: number;
}

export interface Choices {
  /** For the flags and the trails whose file names no type that the phone has. */
  typeIds: Record<ItemKind, string>;
  conflicts: 'both' | 'newer';
}

/** Is told the share done so far, and throws when the user has canceled. */
export type Progress = (share: number) => void;

/** A file that has been read, and what importing it would do. */
export interface Preview {
  counts: Counts;
  /** What is skipped or left out, a sentence each. */
  remarks: string[];
  needsType: ItemKind[];
  /** How many records were edited differently on both phones. */
  conflicts: number;
  changesAnything: boolean;
  /** Imports all of it or none, and resolves to where the new things are. */
  apply(choices: Choices, progress: Progress): Promise<Bbox[]>;
}

/** "3 flags, 1 trail". */
export const describeCounts = ({ areas, flags, trails }: Counts) =>
  Object.entries({ area: areas, flag: flags, trail: trails })
    .filter(([noun, count]) => noun !== 'area' || count > 0)
    .map(([noun, count]) => counted(count, noun))
    .join(', ');

/** A sentence that begins with a count, or none when the count is 0. */
export const remark = (count: number, noun: string, rest: string) =>
  count > 0 ? [`${counted(count, noun)} ${rest}`] : [];
