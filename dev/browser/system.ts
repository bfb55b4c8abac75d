import { createStore } from 'zustand/vanilla';
import type { SystemService } from '@/lib/system/systemService';

/** What a phone would have done. The dev panel shows it. */
const effects = createStore(() => ({
  ticks: 0,
  vibrations: 0,
  awakeHolds: 0,
  settingsOpened: 0,
  text: '',
}));

const count = (name: 'ticks' | 'vibrations' | 'awakeHolds' | 'settingsOpened', step = 1) =>
  effects.setState((state) => ({ [name]: state[name] + step }));

async function copyText(text: string) {
  effects.setState({ text });
  await navigator.clipboard.writeText(text).catch(() => undefined);
}

export const browserSystem = {
  effects,
  tick: () => count('ticks'),
  vibrate: () => count('vibrations'),
  holdAwake() {
    count('awakeHolds');
    return () => count('awakeHolds', -1);
  },
  openSettings: async () => count('settingsOpened'),
  copyText,
  shareText: copyText,
} satisfies SystemService & { effects: unknown };
