import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { strFromU8, strToU8 } from 'fflate';
import { LABEL_FONT } from '@/lib/map/symbols';
import { createPacer } from '@/lib/system/pacer';
import { phoneFiles } from '../files';

const FOLDER = 'glyphs';
const STAMP_PATH = `${FOLDER}/installed`;

export const GLYPHS_URL = `${phoneFiles.rootUrl}${FOLDER}/{fontstack}/{range}.pbf`;

const rangesFrom = (first: number, count: number) =>
  Array.from({ length: count }, (_, at) => `${first + 256 * at}-${first + 256 * at + 255}`);

/** Every UTF-16 unit, and the emoji by their code points too. */
const RANGES = [...rangesFrom(0, 256), ...rangesFrom(0x1f000, 11)];

/** A protobuf field of under 128 bytes. */
const field = (tag: number, bytes: Uint8Array | number[]) => [8 * tag + 2, bytes.length, ...bytes];

const blankRange = (range: string) =>
  Uint8Array.from(field(1, [...field(1, strToU8(LABEL_FONT)), ...field(2, strToU8(range))]));

async function bundledRange(module: number) {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

/**
 * Lays the label font out as the files that `GLYPHS_URL` names. The map draws no label of a tile
 * until every range that any of them uses has loaded, so the ranges not bundled get blank files.
 */
export async function installGlyphs(glyphs: Record<string, number>) {
  const hashes = Object.values(glyphs).map((module) => Asset.fromModule(module).hash);
  const stamp = [LABEL_FONT, ...hashes].join();
  const installed = await phoneFiles.read(STAMP_PATH);
  if (installed && strFromU8(installed) === stamp) return;

  const pace = createPacer();
  for (const range of RANGES) {
    const bytes = range in glyphs ? await bundledRange(glyphs[range]) : blankRange(range);
    await phoneFiles.write(`${FOLDER}/${LABEL_FONT}/${range}.pbf`, bytes);
    await pace();
  }
  await phoneFiles.write(STAMP_PATH, strToU8(stamp));
}
