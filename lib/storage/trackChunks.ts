import type { Pace } from '@/lib/system/pacer';
import { chunkNumbers, packTrack, unpackTrack } from '@/lib/trails/packing';
import type { Track } from '@/lib/trails/track';
import type { Trail } from '@/lib/trails/trail';
import type { KeyValueStore } from './keyValueStore';
import { storable } from './values';

export const TRACK_PREFIX = 'hachure/track/';

export type TrackRef = Pick<Trail, 'trackId' | 'pointCount' | 'name'>;

export const trackKeys = ({ trackId, pointCount }: TrackRef) =>
  chunkNumbers(pointCount).map((number) => `${TRACK_PREFIX}${trackId}/${number}`);

export async function encodeTrack(trail: Trail, track: Track, pace: Pace) {
  const chunks = await packTrack(track, pace);
  return trackKeys(trail).map((key, at): [string, string] => [key, storable(chunks[at])]);
}

export async function readTrack(store: KeyValueStore, trail: TrackRef): Promise<Track> {
  const track = await unpackTrack(await store.get(trackKeys(trail)));
  if (!track) throw new Error(`The saved points of “${trail.name}” are damaged`);
  return track;
}
