import { useStore } from 'zustand';
import { useApp } from '@/components/app/context';
import { useNow } from '@/components/app/hooks';
import { formatClock } from '@/lib/units/format';

/** The recorder's state, with its figures as they are at this second. */
export function useRecording() {
  const state = useStore(useApp().recorder.state);
  const { recording } = state;
  const now = useNow(state.status === 'recording');
  return {
    ...state,
    clock: formatClock(recording?.elapsedMs(now) ?? 0),
    lengthM: recording?.tally.lengthM ?? 0,
    gainM: recording && recording.tally.minEleM !== null ? recording.tally.gainM : null,
    speedMps: recording?.movingSpeedMps ?? null,
  };
}
