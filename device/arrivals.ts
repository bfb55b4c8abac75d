import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { isFileLink } from '@/lib/map/links';
import type { Stop } from '@/lib/system/systemService';
import type { IncomingFile } from '@/lib/transfer/fileExchange';
import { foreground } from './foreground';
import { incomingFile } from './incomingFile';

function takeOpened(): IncomingFile | null {
  const url = Linking.getLinkingURL();
  if (!url || !isFileLink(url)) return null;
  Linking.clearInitialURL();
  return incomingFile(url);
}

/** Clearing a share deletes its file on iOS, so it stays listed until it has been copied. */
let shareBeingRead: string | undefined;

function takeShared(): IncomingFile | null {
  // Android calls a text/xml file "text", so a payload's own kind says nothing.
  const uri = getSharedPayloads().find(({ value }) => isFileLink(value))?.value;
  if (!uri || uri === shareBeingRead) return null;
  shareBeingRead = uri;
  const { name, open } = incomingFile(uri);

  function clear() {
    if (shareBeingRead !== uri) return;
    shareBeingRead = undefined;
    clearSharedPayloads();
  }
  return { name, open: () => open().finally(clear) };
}

/** Reports each file that is opened with the app or shared to it, once. */
export function watchArrivals(listener: (file: IncomingFile) => void): Stop {
  function collect() {
    for (const file of [takeShared(), takeOpened()]) if (file) listener(file);
  }

  const links = Linking.addEventListener('url', collect);
  // Android sends no event when a file gives a window to an app that was running without one.
  const stopWatching = foreground.subscribe((onScreen) => onScreen && collect());
  collect();
  return () => {
    links.remove();
    stopWatching();
  };
}
