import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';

/** A screen's list of any length. It draws a screenful first, and never more than a few. */
export const List = <Row extends { id: string }>(props: FlatListProps<Row>) => (
  <FlatList
    keyExtractor={({ id }) => id}
    initialNumToRender={6}
    maxToRenderPerBatch={6}
    updateCellsBatchingPeriod={16}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.list}
    {...props}
  />
);

const styles = StyleSheet.create({ list: { padding: SPACE.lg, paddingTop: SPACE.xs } });
