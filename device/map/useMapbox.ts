import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { installGlyphs } from './glyphs';

/** True once a map may be mounted. Android ends the app over one that has no token. */
export function useMapbox(glyphs: Record<string, number>): boolean {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) throw new Error('This copy of Hachure was built without a Mapbox token.');
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Android makes a map view to switch telemetry off, so the token goes first.
    const started = setAccessToken(token).then(() => setTelemetryEnabled(false));
    // If a full disk keeps the glyphs out, a map without labels is still a map.
    void Promise.allSettled([started, installGlyphs(glyphs)]).then(() => setReady(true));
  }, [token, glyphs]);

  return ready;
}
