import { cameraSchema, createMapControl } from '@/lib/map/mapControl';
import { createTools } from '@/lib/map/tools';
import { openPosition } from '@/lib/position/position';
import { settingsSchema } from '@/lib/settings/settings';
import { SCRATCH_FOLDER } from '@/lib/storage/fileStore';
import { openLibrary } from '@/lib/storage/library';
import { openSavedValue } from '@/lib/storage/savedValue';
import { openVersioned } from '@/lib/storage/version';
import { createNotices } from '@/lib/system/notices';
import type { Services } from './services';

/** What every feature builds on. */
export async function openCore(services: Services) {
  const notices = createNotices();
  const keyValue = await openVersioned(services.keyValue);
  const [library, settings, lastCamera, position] = await Promise.all([
    openLibrary(keyValue, notices),
    openSavedValue({ keyValue, notices }, 'settings', settingsSchema, settingsSchema.parse({})),
    openSavedValue({ keyValue, notices }, 'map view', cameraSchema, null),
    openPosition(services),
    notices.attempt("Couldn't clear temporary files", services.files.remove(SCRATCH_FOLDER)),
  ]);
  const map = createMapControl(lastCamera, settings.getState().defaultSource);
  return {
    services,
    keyValue,
    notices,
    library,
    settings,
    position,
    map,
    tools: createTools(library),
  };
}

export type Core = Awaited<ReturnType<typeof openCore>>;
