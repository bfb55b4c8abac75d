import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { CORNER, PALETTES, SPACE, TARGET } from '@/lib/theme/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Note, Text } from './Text';
import { LAYOUT, usePalette } from './theme';

interface Props extends Omit<TextInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange(text: string): void;
  error?: string;
}

function Input({ label, onChange, error, style, ...rest }: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const borderColor = error ? palette.danger : focused ? palette.accent : palette.line;
  return (
    <TextInput
      aria-label={label}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      keyboardAppearance={palette === PALETTES.dark ? 'dark' : 'light'}
      placeholderTextColor={palette.softInk}
      maxFontSizeMultiplier={1.6}
      style={[
        styles.input,
        { borderColor, color: palette.ink, backgroundColor: palette.card },
        style,
      ]}
      {...rest}
    />
  );
}

/** A labeled text field, with its error under it. */
export function Field({ labelAt = 'above', ...props }: Props & { labelAt?: 'above' | 'beside' }) {
  const beside = labelAt === 'beside';
  return (
    <View style={styles.field}>
      <View style={beside ? LAYOUT.line : styles.field}>
        <Note bold aria-hidden style={beside && styles.besideLabel}>
          {props.label}
        </Note>
        <Input {...props} style={[beside && LAYOUT.fill, props.multiline && styles.tall]} />
      </View>
      {props.error ? (
        <Text role="alert" variant="small" tone="danger">
          {props.error}
        </Text>
      ) : null}
    </View>
  );
}

export function SearchField(props: Props) {
  return (
    <View style={styles.search}>
      <Input
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        {...props}
        style={styles.searchInput}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" tone="softInk" />
      </View>
      {props.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            label="Erase text"
            tone="softInk"
            onPress={() => props.onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  besideLabel: { width: 72 },
  input: {
    minHeight: TARGET.least,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: CORNER.control,
    borderWidth: 1,
    fontSize: 16,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 40, paddingRight: TARGET.least },
  searchIcon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
