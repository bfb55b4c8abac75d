import { z } from 'zod';
import type { Place } from '@/lib/search/placeSearch';
import { getJson } from './arcgis';
import { withQuery } from './hosts';
import { readableName } from './names';

const replySchema = z.object({
  result: z.object({
    addressMatches: z.array(
      z.object({
        matchedAddress: z.string(),
        coordinates: z.object({ x: z.number(), y: z.number() }),
        addressComponents: z.object({ state: z.string() }).partial().optional(),
      }),
    ),
  }),
});

/** Street addresses, from the Census Bureau's geocoder. It knows no other kind of place. */
export async function findAddresses(
  host: string,
  address: string,
  signal: AbortSignal,
): Promise<Place[]> {
  const url = withQuery(`${host}/geocoder/locations/onelineaddress`, {
    address,
    benchmark: 'Public_AR_Current',
    format: 'json',
  });
  const { addressMatches } = replySchema.parse(await getJson(url, signal)).result;
  return addressMatches.map(({ matchedAddress, coordinates, addressComponents }) => ({
    name: readableName(matchedAddress.replace(/, [A-Z]{2}, \d{5}$/, '')),
    kind: 'Address',
    state: addressComponents?.state ?? null,
    lat: coordinates.y,
    lon: coordinates.x,
  }));
}
