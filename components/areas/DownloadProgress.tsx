import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app/context';
import { CONTROL } from '@/components/map/MapButton';
import { Tappable } from '@/components/ui/Tappable';
import { usePalette } from '@/components/ui/theme';
import { isUnderWay } from '@/lib/areas/area';
import { problemsOf } from '@/lib/areas/words';
import { AreaStatus } from './AreaCard';

/** On the map: the download that is running. */
export function DownloadProgress() {
  const palette = usePalette();
  const area = useStore(useApp().downloads.state, ({ areas }) =>
    areas.find((each) => each.state === 'downloading' || each.reason === 'busy'),
  );
  if (!area) return null;
  return (
    <Tappable
      aria-label={`${area.name}: see progress`}
      onPress={() => router.navigate('/areas')}
      style={[CONTROL.card, { backgroundColor: palette.card }]}
    >
      <AreaStatus area={area} lines={1} />
    </Tappable>
  );
}

/** Says how each download ends, on whichever screen the user is. */
export function DownloadOutcomes() {
  const { downloads, notices } = useApp();
  useEffect(
    () =>
      downloads.state.subscribe((now, before) => {
        const was = before.areas.find(({ id }) => id === before.active?.id);
        const area = now.areas.find(({ id }) => id === was?.id);
        if (!was || !area || !isUnderWay(was) || isUnderWay(area) || area.state === 'paused')
          return;
        const [problem] = problemsOf(area);
        notices.show(
          problem
            ? {
                text: `“${area.name}” is not ready`,
                action: { label: 'See why', run: () => router.navigate('/areas') },
              }
            : { text: `“${area.name}” is ready to use with no signal` },
        );
      }),
    [downloads, notices],
  );
  return null;
}
