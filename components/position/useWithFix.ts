import { useEffect, useEffectEvent, useState } from 'react';
import { useApp } from '@/components/app/context';
import type { Fix } from '@/lib/position/fix';
import { isAllowed, type PositionState } from '@/lib/position/position';

export const LOCATION_OFF = 'Location off – enable in Settings';

export function useOpenSettings() {
  const { notices, services } = useApp();
  return () => void notices.attempt("Couldn't open Settings", services.system.openSettings());
}

/** Asks the system for location if it has not been allowed, and resolves to whether it now is. */
export function useAskForLocation() {
  const { position, notices } = useApp();
  return async () => {
    const allowed = () => isAllowed(position.state.getState().permission);
    if (!allowed())
      await notices.attempt("Couldn't ask for your location", position.request('whileUsing'));
    return allowed();
  };
}

/** Gives a `run` that calls `then` with the position, after asking and waiting for it if need be. */
export function useWithFix(then: (fix: Fix) => void, age: 'fresh' | 'any' = 'fresh') {
  const { position, notices } = useApp();
  const askForLocation = useAskForLocation();
  const openSettings = useOpenSettings();
  const [waiting, setWaiting] = useState(false);

  function offer({ fix, stale }: PositionState) {
    const usable = fix !== null && (age === 'any' || !stale);
    if (usable) {
      setWaiting(false);
      then(fix);
    }
    return usable;
  }
  const onPosition = useEffectEvent(offer);
  useEffect(() => {
    if (!waiting) return;
    const stop = position.state.subscribe((state) => onPosition(state) && stop());
    return stop;
  }, [waiting, position]);

  async function run() {
    if (waiting) return setWaiting(false);
    if (!(await askForLocation())) {
      notices.show({ text: LOCATION_OFF, action: { label: 'Enable', run: openSettings } });
    } else if (!offer(position.state.getState())) {
      setWaiting(true);
      notices.show({ text: 'Waiting for a fresh GPS fix…' });
    }
  }

  return { waiting, run: () => void run() };
}
