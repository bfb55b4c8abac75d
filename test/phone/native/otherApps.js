import { Platform } from 'react-native';
import { CONTAINER } from './disk';

const PRIVATE = CONTAINER.replace('/var/', '/private/var/');

/** Where each platform leaves a file that comes in each way. */
const FOLDERS = Platform.select({
  ios: {
    opened: `${PRIVATE}Documents/Inbox/`,
    picked: `${PRIVATE}tmp/app.hachure.topo-Inbox/`,
    shared: 'file:///private/var/mobile/Containers/Shared/AppGroup/9C/Library/Caches/expo-sharing/',
  },
  android: {
    opened: 'content://com.example.mail.FileProvider/attachments/',
    picked: 'content://com.android.externalstorage.documents/document/primary%3ADownload%2F',
    shared: 'content://com.example.files.FileProvider/shared/',
  },
});

/** Files on their way between the app and others. `sendLink` is React Native's `url` event. */
export function createOtherApps(disk, sendLink) {
  let [link, picked, payloads] = [null, null, []];
  const put = (way, name, text) => disk.put(FOLDERS[way] + encodeURIComponent(name), text);

  const apps = {
    shareAsync: jest.fn(async () => {}),
    composeAsync: jest.fn(async () => ({ status: 'sent' })),

    /** A link that launches the app, or a new window of it, comes with no event. */
    openLink(url, { event = true } = {}) {
      link = url;
      if (event) sendLink(url);
      return url;
    },
    open: (name, text, options) => apps.openLink(put('opened', name, text), options),

    share(name, text) {
      const value = put('shared', name, text);
      const shareType = Platform.select({ ios: 'file', android: 'text' });
      payloads = [{ value, shareType, mimeType: 'text/xml' }];
      sendLink('hachure://expo-sharing');
      return value;
    },

    willPick(name, text) {
      picked = { name, uri: put('picked', name, text) };
      return picked.uri;
    },

    modules(nativeModule) {
      nativeModule('ExpoLinking', {
        getLinkingURL: () => link,
        clearInitialURL: () => (link = null),
      });
      nativeModule('ExpoDocumentPicker', {
        getDocumentAsync: async () => ({ canceled: !picked, assets: picked && [picked] }),
      });
      nativeModule('ExpoMailComposer', {
        isAvailableAsync: async () => true,
        composeAsync: apps.composeAsync,
      });
      nativeModule('ExpoSharing', {
        shareAsync: apps.shareAsync,
        getSharedPayloads: () => payloads,
        clearSharedPayloads() {
          if (Platform.OS === 'ios')
            for (const { value } of payloads) new disk.module.FileSystemFile(value).delete();
          payloads = [];
        },
      });
    },
  };
  return apps;
}
