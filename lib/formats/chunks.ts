import type { ByteSource } from '@/lib/storage/fileStore';

export type Chunks = AsyncIterable<Uint8Array>;

export async function* chunksOf(
  source: ByteSource,
  start = 0,
  end = source.size,
  step = 65_536,
): Chunks {
  for (let at = start; at < end; at += step) yield await source.read(at, Math.min(step, end - at));
}
