import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { causeOf } from '@/lib/system/notices';
import type { Stop } from '@/lib/system/systemService';

/** Holds a watcher or the like for as long as this screen is the one showing. */
export function useWhileShown(hold: () => Stop) {
  const focused = useIsFocused();
  useEffect(() => (focused ? hold() : undefined), [focused, hold]);
}

/**
 * The result of a memoized `load`. While a new `load` runs, the last value stays and `fresh` is
 * false; an outdated one is aborted and never shown.
 */
export function useLoaded<T>(load: (signal: AbortSignal) => Promise<T>) {
  const [result, setResult] = useState<{ from?: unknown; value?: T; failure?: string }>({});
  useEffect(() => {
    const controller = new AbortController();
    const settle = (outcome: typeof result) =>
      controller.signal.aborted || setResult({ from: load, ...outcome });
    load(controller.signal).then(
      (value) => settle({ value }),
      (error) => settle({ failure: causeOf(error) }),
    );
    return () => controller.abort();
  }, [load]);
  return { value: result.value, failure: result.failure, fresh: result.from === load };
}

/** The time, brought up to date each second while `ticking`. */
export function useNow(ticking = true, everyMs = 1000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!ticking) return;
    const tick = () => setNow(Date.now());
    const first = setTimeout(tick, 0);
    const rest = setInterval(tick, everyMs);
    return () => {
      clearTimeout(first);
      clearInterval(rest);
    };
  }, [ticking, everyMs]);
  return now;
}

/** Android's back button calls the handler that was enabled last. */
export function useBackButton(enabled: boolean, onBack: () => void) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [enabled]);
}
