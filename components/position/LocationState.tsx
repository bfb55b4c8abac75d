import { usePosition } from '@/components/app/context';
import { useNow } from '@/components/app/hooks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { STALE_AFTER_MS } from '@/lib/position/fix';
import { formatDuration } from '@/lib/units/format';
import { LOCATION_OFF, useAskForLocation, useOpenSettings } from './useWithFix';

/** Why there is no position, and what the user can do about it. */
export function useNoFix() {
  const permission = usePosition((state) => state.permission);
  const openSettings = useOpenSettings();
  const askForLocation = useAskForLocation();
  if (permission === 'denied')
    return { text: LOCATION_OFF, action: { label: 'Open Settings', onPress: openSettings } };
  if (permission !== 'unasked') return { text: 'Finding your position…' };
  return {
    text: "Location isn't allowed yet",
    action: { label: 'Allow location', onPress: askForLocation },
  };
}

export const OPEN_SKY = 'GPS works best under open sky';

/** How old the fix is, in words, once it has gone stale. */
export function useStaleAge(): string | null {
  const since = usePosition(({ fix, stale }) => (stale && fix ? fix.t : null));
  const now = useNow(since !== null, 15_000);
  return since === null ? null : formatDuration(Math.max(now - since, STALE_AFTER_MS));
}

/** Fills a screen that has nothing to show without a position. */
export function NoFixView() {
  const { text, action } = useNoFix();
  return (
    <StateView
      icon="locate-outline"
      title={text}
      message={action ? 'This screen needs to know where you are.' : `${OPEN_SKY}.`}
    >
      {action && <Button kind="primary" {...action} />}
    </StateView>
  );
}

/** Says so when there is no position, or only an old one. */
export function FixWarning() {
  const hasFix = usePosition((state) => state.fix !== null);
  const noFix = useNoFix();
  const age = useStaleAge();
  if (!hasFix) return <Banner kind="caution" icon="locate-outline" {...noFix} />;
  return age ? (
    <Banner
      kind="caution"
      icon="time-outline"
      text={`No GPS signal. This position is ${age} old.`}
    />
  ) : null;
}
