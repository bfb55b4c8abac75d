import type { Core } from '@/lib/core';
import type { Flag } from '@/lib/flags/flag';
import { nowIso } from '@/lib/storage/fields';
import type { Draft } from '@/lib/storage/library';
import type { Trail } from '@/lib/trails/trail';
import { currentTypeId } from '@/lib/types/itemType';
import { counted } from '@/lib/units/format';
import { isTrail, kindOf } from './listing';

export const putItem = (draft: Draft, item: Flag | Trail) =>
  isTrail(item) ? draft.trails.put(item) : draft.flags.put(item);

/** The ids under which a later download would bring the item back. */
function downloadIds(item: Flag | Trail): string[] {
  if (item.origin !== 'download') return [];
  return isTrail(item) ? (item.survey ?? []).map((piece) => piece.id) : [item.id];
}

/** Deletes flags, or trails, at the user's word, and offers Undo. Resolves to whether it did. */
export async function removeItems(
  { library, notices }: Pick<Core, 'library' | 'notices'>,
  items: readonly (Flag | Trail)[],
): Promise<boolean> {
  const deletedAt = nowIso();
  const removing = library.change((draft) => {
    for (const item of items) {
      (isTrail(item) ? draft.trails : draft.flags).remove(item.id);
      for (const id of downloadIds(item)) draft.deletions.put({ id, deletedAt });
    }
  });
  if (!(await notices.attempt("Couldn't delete", removing))) return false;

  const restore = (draft: Draft) => {
    const tables = library.state.getState();
    for (const item of items) {
      putItem(draft, { ...item, typeId: currentTypeId(tables, kindOf(item), item.typeId) });
      downloadIds(item).forEach(draft.deletions.remove);
    }
  };
  const what = items.length === 1 ? `“${items[0].name}”` : counted(items.length, kindOf(items[0]));
  notices.show({
    text: `Deleted ${what}`,
    action: {
      label: 'Undo',
      run: () => void notices.attempt("Couldn't undo", library.change(restore)),
    },
  });
  return true;
}
