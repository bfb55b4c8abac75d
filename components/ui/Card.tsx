import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { Text } from './Text';
import { LAYOUT, usePalette } from './theme';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().line }} />;
}

/** Rows with a line between each two. */
export const Rows = ({ children }: { children: ReactNode }) => (
  <View>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </View>
);

export const Heading = ({ children }: { children: string }) => (
  <Text role="heading" variant="heading" tone="softInk">
    {children}
  </Text>
);

interface Props {
  title?: string;
  /** Its children are rows, which bring their own spacing. */
  rows?: boolean;
  children: ReactNode;
}

export function Card({ title, rows, children }: Props) {
  const palette = usePalette();
  return (
    <View style={LAYOUT.stack}>
      {title && <Heading>{title}</Heading>}
      <View
        style={[
          styles.card,
          !rows && styles.padded,
          { backgroundColor: palette.card, borderColor: palette.line },
        ]}
      >
        {rows ? <Rows>{children}</Rows> : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.lg, borderRadius: CORNER.card, borderWidth: 1 },
  padded: { paddingVertical: SPACE.lg, gap: SPACE.md },
});
