import { getDocumentAsync } from 'expo-document-picker';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '@/lib/transfer/fileExchange';
import { watchArrivals } from './arrivals';
import { fileAt } from './files';
import { incomingFile } from './incomingFile';

/** For Android. iOS goes by the file's extension. */
const MIME_TYPES = { gpx: 'application/gpx+xml', bundle: 'application/octet-stream' };

export const phoneExchange: FileExchange = {
  async pick() {
    // GPX files come labeled as anything. The picker's own copying blocks Android's main thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets ? incomingFile(assets[0].uri, assets[0].name) : null;
  },

  onIncoming: watchArrivals,
  share: ({ path, kind }) => shareAsync(fileAt(path).uri, { mimeType: MIME_TYPES[kind] }),
  canMail: isAvailableAsync,

  async mail({ path }, message) {
    await composeAsync({ ...message, attachments: [fileAt(path).uri] });
  },
};
