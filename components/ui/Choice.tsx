import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TARGET } from '@/lib/theme/tokens';
import { Tappable } from './Tappable';
import { Note, Text } from './Text';
import { LAYOUT, usePalette } from './theme';

interface Option<T> {
  value: T;
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  name?: string;
}

export const optionsOf = <T extends string>(labels: Record<T, string>): Option<T>[] =>
  (Object.keys(labels) as T[]).map((value) => ({ value, label: labels[value] }));

interface Props<T> {
  label: string;
  /** Where the label stands, if it is shown. */
  labelAt?: 'above' | 'beside';
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** A few options side by side, of which one is chosen. */
export function Choice<T>({ label, labelAt, options, value, onChange }: Props<T>) {
  const palette = usePalette();
  const beside = labelAt === 'beside';
  return (
    <View style={beside ? LAYOUT.line : styles.labeled}>
      {labelAt && (
        <Note bold style={beside && styles.besideLabel}>
          {label}
        </Note>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, beside && LAYOUT.fill, { backgroundColor: palette.inset }]}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="radio"
              aria-label={option.name ?? option.label}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                chosen && { backgroundColor: palette.accentWash, borderColor: palette.accent },
              ]}
            >
              <Text variant="small" tone={chosen ? 'accent' : 'softInk'} bold centered>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labeled: { gap: SPACE.xs },
  besideLabel: { width: 72 },
  track: { flexDirection: 'row', borderRadius: CORNER.control },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET.least,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
