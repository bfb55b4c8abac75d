import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, FLOATING_SHADOW, MAP_COLORS, SPACE, TARGET } from '@/lib/theme/tokens';

export const CONTROL = StyleSheet.create({
  surface: {
    height: TARGET.button,
    minWidth: TARGET.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: CORNER.round,
    backgroundColor: MAP_COLORS.control,
    boxShadow: FLOATING_SHADOW,
  },
  card: { gap: SPACE.sm, padding: SPACE.md, borderRadius: CORNER.card, boxShadow: FLOATING_SHADOW },
  text: { color: MAP_COLORS.onControl },
  softText: { color: MAP_COLORS.softOnControl },
});

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Fills the button while what it controls is on. */
  lit?: string | false;
  iconColor?: string;
}

export const MapButton = ({ label, icon, onPress, lit, iconColor }: Props) => (
  <Tappable
    aria-label={label}
    onPress={onPress}
    style={[CONTROL.surface, lit ? { backgroundColor: lit } : null]}
  >
    <Icon name={icon} size={22} color={(!lit && iconColor) || MAP_COLORS.onControl} />
  </Tappable>
);
