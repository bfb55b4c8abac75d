import { z } from 'zod';
import { idField, nameField, timeField } from '@/lib/storage/fields';
import type { Table } from '@/lib/storage/pagedTable';

export const KINDS = ['flag', 'trail'] as const;
export const KIND_NAMES = { flag: 'Flag', trail: 'Trail' };

export const itemTypeSchema = z.object({
  id: idField,
  name: nameField,
  colour: z.string().regex(/^#[0-9A-F]{6}$/i),
  kind: z.enum(KINDS),
  editedAt: timeField.nullable(),
});

export type ItemType = z.infer<typeof itemTypeSchema>;
export type ItemKind = ItemType['kind'];

const defaults = (kind: ItemKind, colours: Record<string, string>): ItemType[] =>
  Object.entries(colours).map(([name, colour]) => ({
    id: `${kind}-${name.toLowerCase()}`,
    name,
    colour,
    kind,
    editedAt: null,
  }));

/** Their ids, such as `flag-summit` and `trail-off-road`, are the same on every phone. */
export const DEFAULT_TYPES = [
  ...defaults('flag', {
    Waypoint: '#D9480F',
    Summit: '#6D4C35',
    Water: '#1478C8',
    Campsite: '#2B8A3E',
    Trailhead: '#B07A00',
    Shelter: '#7048C8',
    Fishing: '#0B8A8F',
    Geocache: '#C2258A',
    Landmark: '#56626E',
    Hazard: '#D61F2C',
  }),
  ...defaults('trail', {
    Hiking: '#D61F2C',
    Biking: '#7048C8',
    Paddling: '#1478C8',
    Portage: '#B07A00',
    Horse: '#6D4C35',
    Snow: '#0B8A8F',
    'Off-road': '#56626E',
  }),
];

/** Ionicons names. */
const GLYPHS = {
  'flag-summit': 'triangle',
  'flag-water': 'water',
  'flag-campsite': 'bonfire',
  'flag-trailhead': 'trail-sign',
  'flag-shelter': 'home',
  'flag-fishing': 'fish',
  'flag-geocache': 'cube',
  'flag-landmark': 'star',
  'flag-hazard': 'warning',
  'trail-hiking': 'walk',
  'trail-biking': 'bicycle',
  'trail-paddling': 'boat',
  'trail-portage': 'footsteps',
  'trail-snow': 'snow',
  'trail-off-road': 'car',
} as const;

export const glyphOf = (kind: ItemKind, id: string) =>
  Object.hasOwn(GLYPHS, id)
    ? GLYPHS[id as keyof typeof GLYPHS]
    : kind === 'flag'
      ? 'flag'
      : 'analytics';

/** The type with this id, or the first of its kind when that one is gone. A kind is never empty. */
export function typeOf(types: Table<ItemType>, kind: ItemKind, id: string): ItemType {
  const named = types.get(id);
  if (named?.kind === kind) return named;
  return [...types.all(), ...DEFAULT_TYPES].find((type) => type.kind === kind) as ItemType;
}

/** The id itself or, for a type that was deleted, the one that took in its members. */
export function currentTypeId(
  { types, deletions }: { types: Table<ItemType>; deletions: Table<{ movedTo?: string }> },
  kind: ItemKind,
  id: string,
): string {
  for (let moves = 0; moves < deletions.size && !types.get(id); moves++) {
    const movedTo = deletions.get(id)?.movedTo;
    if (!movedTo) break;
    id = movedTo;
  }
  return typeOf(types, kind, id).id;
}
