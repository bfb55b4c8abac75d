import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For an icon on the map, where the palette does not apply. */
  color?: string;
}

export function Icon({ name, size = 20, tone = 'ink', color }: Props) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
}
