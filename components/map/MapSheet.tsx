import { useIsFocused } from 'expo-router';
import { createContext, use, useCallback, useEffect } from 'react';
import { useApp } from '@/components/app/context';
import { useBackButton } from '@/components/app/hooks';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

/** Tells a tool whether it is the topmost, and closes it. */
export const ToolContext = createContext({ onTop: true, close() {} });

export const useTool = () => use(ToolContext);

type Props = Omit<SheetProps, 'onClose' | 'onCover'> & Partial<Pick<SheetProps, 'onClose'>>;

/** A tool's sheet. It shows while the tool is on top, and the map keeps its subject above it. */
export const MapSheet = (props: Props) => (useTool().onTop ? <CoveringSheet {...props} /> : null);

function CoveringSheet(props: Props) {
  const { map } = useApp();
  const { close } = useTool();
  const { onClose = close } = props;
  const cover = useCallback((bottom: number) => map.cover({ bottom }), [map]);
  useEffect(() => () => cover(0), [cover]);
  useBackButton(useIsFocused(), onClose);
  return <Sheet {...props} onClose={onClose} onCover={cover} />;
}
