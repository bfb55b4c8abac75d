import { isFileLink, isShareLink } from '@/lib/map/links';

/** A file is no route. The file exchange hears of it too, and its preview opens over any screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isFileLink(path) && !isShareLink(path)) return path;
  return initial ? '/' : null;
}
