import { addProtocol } from 'maplibre-gl';
import { browserFiles } from '../browser/files';
import { SAMPLE_PROTOCOL, sampleTileAt } from '../landscape/services';

/** The map takes a 404 as a tile that does not exist, and draws nothing there. */
const absent = () => Object.assign(new Error('No tile'), { status: 404 });

/** Teaches maplibre the addresses of stored and sample tiles. */
export function addTileProtocols() {
  addProtocol('files', async ({ url }) => {
    const bytes = await browserFiles.read(url.slice(browserFiles.rootUrl.length));
    if (!bytes) throw absent();
    return { data: bytes.buffer };
  });
  addProtocol(SAMPLE_PROTOCOL, async ({ url }, { signal }) => {
    const reply = await sampleTileAt(url, signal).catch(() => null);
    if (reply?.status !== 200) throw absent();
    return { data: reply.body.buffer };
  });
}
