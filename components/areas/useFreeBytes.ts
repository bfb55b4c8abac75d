import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApp, useLibrary } from '@/components/app/context';

/** The phone's free space, asked for again as areas grow and go. Undefined until it is known. */
export function useFreeBytes(): number | undefined {
  const { files } = useApp().services;
  const areas = useLibrary('areas');
  const focused = useIsFocused();
  const [bytes, setBytes] = useState<number>();
  useEffect(() => {
    if (focused) files.freeBytes().then(setBytes, () => setBytes(undefined));
  }, [files, areas, focused]);
  return bytes;
}
