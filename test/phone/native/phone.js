import { EventEmitter } from 'node:events';
import appJson from '@/app.json';
import { createAsyncStorage } from './asyncStorage';
import { stopClock } from '../clock';
import { CONTAINER, createDisk } from './disk';
import { createGps } from './location';
import { createOtherApps } from './otherApps';

export const BUNDLED_ASSET = 'the bytes of a bundled asset';

const ASSET = { httpServerLocation: '/assets', name: 'a', type: 'b', hash: 'c', scales: [1] };

const NET_INFO = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ isConnected: true, isInternetReachable: true }),
};

/**
 * A phone's native modules, modeled on their Swift and Kotlin, under the packages' real JavaScript.
 * `boot()` starts a JavaScript runtime on it and ends the one before, so `require` after that.
 */
export function createPhone() {
  const events = new EventEmitter();
  const listen = (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const disk = createDisk();

  const phone = {
    disk,
    gps: createGps(),
    storage: createAsyncStorage(),
    otherApps: createOtherApps(disk, (url) => events.emit('url', { url })),
    awakeTags: new Set(),
    impactAsync: jest.fn(async () => {}),
    setStringAsync: jest.fn(async () => true),
    fetch: jest.fn(() => Promise.reject(new TypeError('Network request failed'))),

    setAppState(state) {
      require('react-native').AppState.currentState = state;
      events.emit('change', state);
    },

    /** Only Android says whether the internet can be reached. */
    setNetwork(isConnected, isInternetReachable = isConnected) {
      const { DeviceEventEmitter, Platform } = require('react-native');
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        isConnected,
        ...(Platform.OS === 'android' && { isInternetReachable }),
      });
    },

    boot(appState = 'active') {
      jest.resetModules();
      stopClock();
      events.removeAllListeners();
      process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

      const { AppState, Linking, NativeModules } = require('react-native');
      Object.assign(AppState, { currentState: appState, addEventListener: listen });
      Object.assign(Linking, { addEventListener: listen });
      Object.defineProperties(NativeModules, {
        RNCAsyncStorage: { value: phone.storage, configurable: true },
        RNCNetInfo: { value: NET_INFO, configurable: true },
      });

      const core = require('expo-modules-core');
      const modules = { FileSystem: disk.module, ExpoGo: null, ExpoUpdates: null };
      for (const name of ['requireNativeModule', 'requireOptionalNativeModule']) {
        const preset = core[name];
        core[name] = (wanted) => (wanted in modules ? modules[wanted] : preset(wanted));
      }
      const nativeModule = (name, members) =>
        (modules[name] = Object.assign(new core.NativeModule(), members, {
          __expo_module_name__: name,
        }));

      phone.gps.modules(nativeModule);
      phone.otherApps.modules(nativeModule);
      Linking.getInitialURL.mockResolvedValue(modules.ExpoLinking.getLinkingURL());
      nativeModule('ExponentConstants', { manifest: appJson.expo, executionEnvironment: 'bare' });
      nativeModule('ExpoHaptics', { impactAsync: phone.impactAsync });
      nativeModule('ExpoClipboard', { setStringAsync: phone.setStringAsync });
      nativeModule('ExpoAsset', {
        downloadAsync: async () => disk.put(`${CONTAINER}cache/asset`, BUNDLED_ASSET),
      });
      nativeModule('ExpoKeepAwake', {
        activate: async (tag) => phone.awakeTags.add(tag),
        deactivate: async (tag) => phone.awakeTags.delete(tag),
      });

      // The preset gives every asset a size, by which Android would take a font for a picture.
      require('@react-native/assets-registry/registry').getAssetByID.mockReturnValue(ASSET);
      // Expo installs its own fetch as it loads.
      require('expo');
      global.fetch = phone.fetch;
      return phone;
    },
  };
  return phone;
}
