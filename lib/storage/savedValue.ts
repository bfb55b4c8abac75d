import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Notices } from '@/lib/system/notices';
import { createQueue } from '@/lib/system/queue';
import { newId } from './fields';
import type { KeyValueStore } from './keyValueStore';
import { parseStored, storable } from './values';

/** A small value whose changes apply at once and are then saved. `name` is shown in messages. */
export async function openSavedValue<T>(
  { keyValue, notices }: { keyValue: KeyValueStore; notices: Notices },
  name: string,
  schema: z.ZodType<T>,
  initial: T,
): Promise<StoreApi<T>> {
  const key = `hachure/value/${name}`;
  const [text] = await keyValue.get([key]);
  const stored = parseStored(text, schema);
  let unreadable = stored === undefined ? text : null;
  const inTurn = createQueue();

  function save(value: T) {
    const saving = inTurn(async () => {
      if (unreadable !== null)
        await keyValue.set([[`hachure/aside/${name}/${newId()}`, unreadable]]);
      unreadable = null;
      await keyValue.set([[key, storable(JSON.stringify(value))]]);
    });
    void notices.attempt(`Couldn't save your ${name}`, saving);
  }

  if (unreadable !== null) {
    notices.fail(`Couldn't read your ${name}`, 'The damaged copy was set aside.');
    save(initial);
  }
  const state = createStore<T>(() => stored ?? initial);
  state.subscribe(save);
  return state;
}
