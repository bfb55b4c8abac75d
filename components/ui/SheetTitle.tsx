import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';
import { IconButton } from './Button';
import { Note, Text } from './Text';
import { LAYOUT } from './theme';

export interface SheetTitleProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose(): void;
}

export const SheetTitle = ({ title, subtitle, leading, onClose }: SheetTitleProps) => (
  <View style={styles.row}>
    {leading}
    <View style={LAYOUT.fill}>
      <Text role="heading" variant="title" numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? <Note numberOfLines={2}>{subtitle}</Note> : null}
    </View>
    <IconButton icon="close" label="Close" onPress={onClose} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingBottom: 6,
  },
});
