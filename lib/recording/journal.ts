import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { NewerDataError } from '@/lib/storage/errors';
import type { FileStore } from '@/lib/storage/fileStore';
import { parseStored } from '@/lib/storage/values';
import { createPacer } from '@/lib/system/pacer';
import { eventSchema, JOURNAL_VERSION, type RecordingEvent } from './events';

export const JOURNAL_PATH = 'recording/journal.jsonl';

const lineSchema = z.tuple([z.int(), eventSchema]);

/**
 * The recording in progress, as numbered events, one to a line. Each line begins with its line
 * break, so a torn one never runs into the next.
 */
export function createJournal(files: FileStore) {
  let count = 0;
  let unwritten = '';

  return {
    /** Every whole event, once. */
    async read(): Promise<RecordingEvent[]> {
      const text = strFromU8((await files.read(JOURNAL_PATH)) ?? new Uint8Array(0), true);
      const events: RecordingEvent[] = [];
      const pace = createPacer();
      for (const line of text.split('\n')) {
        const [number, event] = (line && parseStored(line, lineSchema)) || [-1];
        if (!event || number < count) continue;
        if (event[0] === 'start' && event[2] > JOURNAL_VERSION) throw new NewerDataError();
        count = number + 1;
        if (events.push(event) % 256 === 0) await pace();
      }
      return events;
    },

    /** What a full disk refuses is kept, and goes in ahead of the next events. */
    async append(events: readonly RecordingEvent[]) {
      for (const event of events) unwritten += `\n${JSON.stringify([count++, event])}`;
      await files.append(JOURNAL_PATH, strToU8(unwritten));
      unwritten = '';
    },

    async remove() {
      await files.remove(JOURNAL_PATH);
      count = 0;
      unwritten = '';
    },
  };
}
