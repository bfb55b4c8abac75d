import { useId, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { CORNER, SPACE, TARGET } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { LAYOUT, usePalette, type Tone } from './theme';

const KINDS = {
  primary: { ground: 'accentFill', tone: 'onAccent' },
  plain: { ground: 'inset', tone: 'ink' },
  danger: { ground: 'dangerWash', tone: 'danger' },
} as const;

const DOUBLE_TAP_MS = 350;

/** The button just pressed. The second half of a double tap must not press what takes its place. */
const useJustPressed = create<string | null>(() => null);
let forgetting: ReturnType<typeof setTimeout>;

interface Props {
  label: string;
  /** When this returns a promise, further taps are ignored until it settles. */
  onPress(): unknown;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  /** Shows only the icon, and takes no spare width. */
  compact?: boolean;
}

export function Button({ label, onPress, icon, kind = 'plain', disabled, compact }: Props) {
  const { ground, tone } = KINDS[kind];
  const backgroundColor = usePalette()[ground];
  const busy = useRef(false);
  const id = useId() + label;
  const shielded = useJustPressed((pressed) => pressed !== null && pressed !== id);

  function press() {
    if (busy.current) return;
    useJustPressed.setState(id, true);
    clearTimeout(forgetting);
    forgetting = setTimeout(() => useJustPressed.setState(null, true), DOUBLE_TAP_MS);
    const result = onPress();
    if (!(result instanceof Promise)) return;
    busy.current = true;
    void result.finally(() => (busy.current = false));
  }

  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={[
        styles.button,
        !compact && styles.wide,
        shielded && LAYOUT.untouchable,
        { backgroundColor },
      ]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      {!compact && (
        <Text tone={tone} bold centered style={styles.label}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

export const DeleteButton = (props: Pick<Props, 'onPress' | 'disabled'>) => (
  <Button compact kind="danger" label="Delete" icon="trash-outline" {...props} />
);

export function IconButton(props: { icon: IconName; label: string; onPress(): void; tone?: Tone }) {
  return (
    <Tappable aria-label={props.label} onPress={props.onPress} style={styles.bare}>
      <Icon name={props.icon} size={24} tone={props.tone} />
    </Tappable>
  );
}

/** A small action in a screen's header. */
export function HeaderButton({ label, icon, onPress, disabled }: Omit<Props, 'kind' | 'compact'>) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.inHeader}
    >
      {icon && <Icon name={icon} tone="accent" />}
      <Text tone="accent" bold maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET.button,
    minWidth: TARGET.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: CORNER.control,
  },
  wide: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, lineHeight: 20 },
  bare: {
    width: TARGET.least,
    height: TARGET.least,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inHeader: {
    minHeight: TARGET.least,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
});
