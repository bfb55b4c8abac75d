import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app/context';
import { useScenePart } from '@/components/map/hooks';
import { createLiveLine } from '@/lib/recording/liveLine';

export function RecordingLine() {
  const { recording, pointCount } = useStore(useApp().recorder.state);
  const drawUpTo = useMemo(() => recording && createLiveLine(recording.track), [recording]);
  const parts = useMemo(() => drawUpTo?.(pointCount), [drawUpTo, pointCount]);
  useScenePart('recorded', parts?.recorded ?? null);
  useScenePart('recording', parts?.recording ?? null);
  return null;
}
