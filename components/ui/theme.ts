import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, SPACE, type Palette } from '@/lib/theme/tokens';

export type Tone = keyof Palette;

export const PaletteContext = createContext<Palette>(PALETTES.light);

export const usePalette = () => use(PaletteContext);

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  columns: { flexDirection: 'row', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  stack: { gap: SPACE.sm },
  /** Covers its parent, and lets through every touch that misses its children. */
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
