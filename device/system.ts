import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Share, Vibration } from 'react-native';
import type { SystemService } from '@/lib/system/systemService';
import { foreground } from './foreground';

const AWAKE_TAG = 'hachure';
/** iOS vibrates for a fixed time. */
const VIBRATION_MS = 900;

const holds = new Set<object>();

/** Android ties this to a window, which may be gone or replaced while the app is off the screen. */
function applyHolds() {
  const awake = holds.size > 0 && foreground.getState();
  (awake ? activateKeepAwakeAsync : deactivateKeepAwake)(AWAKE_TAG).catch(() => undefined);
}

foreground.subscribe(applyHolds);

export const phoneSystem: SystemService = {
  tick: () => void impactAsync(ImpactFeedbackStyle.Light),
  // Haptics are silent in the background, and iOS plays a pattern with timers, which stop there.
  vibrate: () => Vibration.vibrate(VIBRATION_MS),

  holdAwake() {
    const hold = {};
    holds.add(hold);
    applyHolds();
    return () => {
      holds.delete(hold);
      applyHolds();
    };
  },

  openSettings,
  copyText: async (text) => void (await setStringAsync(text)),
  shareText: async (message) => void (await Share.share({ message })),
};
