/** Bytes that begin and end as a JPEG does, and differ for every tile. */
export function tileBytes(source, { z, x, y }, filler = []) {
  const label = [...`${source}/${z}/${x}/${y}`].map((letter) => letter.charCodeAt(0));
  return Uint8Array.from([0xff, 0xd8, 0xff, ...label, ...filler, 0xff, 0xd9]);
}

/**
 * A tile service with a map of everywhere. `answer` may return part of a reply in place of the
 * usual one, wait, or throw; it is told how many times that tile has been asked for.
 */
export function createTiles(answer = () => undefined) {
  const service = {
    credit: 'Test map',
    answer,
    asked: new Map(),
    requests: 0,
    inFlight: 0,
    mostInFlight: 0,
    urlTemplate: (source) => `http://127.0.0.1/${source}/{z}/{y}/{x}`,
    async fetchTile(source, tile) {
      const key = `${tile.z}/${tile.x}/${tile.y}`;
      service.asked.set(key, (service.asked.get(key) ?? 0) + 1);
      service.requests++;
      service.mostInFlight = Math.max(service.mostInFlight, ++service.inFlight);
      try {
        const reply = await service.answer(tile, service.asked.get(key));
        return {
          status: 200,
          body: reply?.body ?? tileBytes(source, tile),
          retryAfter: null,
          ...reply,
        };
      } finally {
        service.inFlight--;
      }
    },
  };
  return service;
}
