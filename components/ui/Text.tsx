import { Platform, StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import { usePalette, type Tone } from './theme';

const VARIANTS = StyleSheet.create({
  readout: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 64, lineHeight: 72 },
  display: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 34, lineHeight: 40 },
  title: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 25, lineHeight: 29 },
  heading: { fontFamily: 'BarlowCondensed_600SemiBold', fontSize: 20, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 14, lineHeight: 20 },
});

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', bold, centered, style, ...rest }: Props) {
  const color = usePalette()[tone];
  return (
    <PlainText
      maxFontSizeMultiplier={1.6}
      style={[
        VARIANTS[variant],
        { color },
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

/** A quiet line of explanation. */
export const Note = (props: Props) => <Text variant="small" tone="softInk" {...props} />;
