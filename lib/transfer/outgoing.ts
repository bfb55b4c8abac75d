import { strToU8 } from 'fflate';
import type { Core } from '@/lib/core';
import { flagXml, GPX_END, GPX_START, trailXml } from '@/lib/formats/writeGpx';
import { isTrail, type Listed } from '@/lib/items/listing';
import { cutName } from '@/lib/storage/fields';
import { SCRATCH_FOLDER, type ByteSink, type FileStore } from '@/lib/storage/fileStore';
import { createPacer } from '@/lib/system/pacer';
import { typeOf } from '@/lib/types/itemType';
import type { OutgoingFile } from './fileExchange';
import type { Progress } from './preview';

export const OUTGOING_FOLDER = `${SCRATCH_FOLDER}/outgoing`;
const EXTENSIONS = { gpx: 'gpx', bundle: 'hachure' };
const WRITE_CHARS = 64_000;

/** A title as a file name that every system takes, and that no path or address misreads. */
export function fileNameOf(title: string, kind: OutgoingFile['kind']): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}(),.'_-]+/gu, ' ').replace(/\.{2,}/g, '.');
  const stem = cutName(words, 60).replace(/^[ .-]+|[ .]+$/g, '');
  const reserved = /^(con|prn|aux|nul|com\d|lpt\d|)$/i.test(stem);
  return `${reserved ? `Hachure ${stem}`.trim() : stem}.${EXTENSIONS[kind]}`;
}

/** Writes a file to hand to another app, in place of the last such file. */
export async function writeOutgoing(
  files: FileStore,
  title: string,
  kind: OutgoingFile['kind'],
  write: (sink: ByteSink) => Promise<void>,
): Promise<OutgoingFile> {
  await files.remove(OUTGOING_FOLDER);
  const path = `${OUTGOING_FOLDER}/${fileNameOf(title, kind)}`;
  try {
    const sink = await files.openWrite(path);
    await write(sink).finally(sink.close);
    return { path, kind };
  } catch (error) {
    await files.remove(OUTGOING_FOLDER);
    throw error;
  }
}

export async function writeGpx(
  { library }: Core,
  items: readonly Listed[],
  sink: ByteSink,
  progress: Progress,
) {
  const { types } = library.state.getState();
  const pace = createPacer();
  let text = GPX_START;
  // The schema wants every waypoint before any track.
  const inOrder = [...items.filter((item) => !isTrail(item)), ...items.filter(isTrail)];
  for (const [done, item] of inOrder.entries()) {
    const pieces = isTrail(item)
      ? trailXml(item, typeOf(types, 'trail', item.typeId), await library.track(item))
      : [flagXml(item, typeOf(types, 'flag', item.typeId))];
    for (const piece of pieces) {
      if ((text += piece).length < WRITE_CHARS) continue;
      await sink.write(strToU8(text));
      text = '';
      progress(done / items.length);
      await pace();
    }
  }
  await sink.write(strToU8(text + GPX_END));
}
