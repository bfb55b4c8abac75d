import type { Listed } from '@/lib/items/listing';
import { putItem } from '@/lib/items/removeItems';
import { folded } from '@/lib/search/query';
import { edited, nameProblem, nowIso } from '@/lib/storage/fields';
import type { Library, Tables } from '@/lib/storage/library';
import { createPacer } from '@/lib/system/pacer';
import type { ItemKind, ItemType } from './itemType';

/** Each is strong enough to carry a white glyph and to stand out on both map sources. */
export const TYPE_COLORS = {
  Red: '#D61F2C',
  Orange: '#D9480F',
  Gold: '#B07A00',
  Olive: '#66800B',
  Green: '#2B8A3E',
  Teal: '#0B8A8F',
  Blue: '#1478C8',
  Navy: '#2B3F9E',
  Purple: '#7048C8',
  Magenta: '#C2258A',
  Brown: '#6D4C35',
  Slate: '#56626E',
};

export const typesOfKind = (types: Tables['types'], kind: ItemKind) =>
  types.all().filter((type) => type.kind === kind);

export const itemsOfKind = (
  tables: Pick<Tables, 'flags' | 'trails'>,
  kind: ItemKind,
): readonly Listed[] => (kind === 'flag' ? tables.flags.all() : tables.trails.all());

export const typeNamed = (types: readonly ItemType[], kind: ItemKind, name: string) =>
  types.find((type) => type.kind === kind && folded(type.name) === folded(name));

export function typeNameProblem(types: Tables['types'], { id, kind, name }: ItemType) {
  const others = types.all().filter((type) => type.id !== id);
  return typeNamed(others, kind, name) ? 'Another type has this name' : nameProblem(name);
}

export const changeType = (library: Library, items: readonly Listed[], typeId: string) =>
  library.change(async (draft) => {
    const pace = createPacer();
    for (const item of items.filter((each) => each.typeId !== typeId)) {
      putItem(draft, edited(item, { typeId }));
      await pace();
    }
  });

/** Its members go to `movedTo`, as will anything downloaded later that would have had the type. */
export const removeType = (library: Library, type: ItemType, movedTo: string) =>
  library.change(async (draft) => {
    const pace = createPacer();
    const items = itemsOfKind(library.state.getState(), type.kind);
    for (const item of items.filter(({ typeId }) => typeId === type.id)) {
      putItem(draft, { ...item, typeId: movedTo });
      await pace();
    }
    draft.types.remove(type.id);
    draft.deletions.put({ id: type.id, deletedAt: nowIso(), movedTo });
  });
