import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { SPACING } from '../../theme/layout';

/** Gives each child an equal column, or a row of its own with large text. */
export function MetricColumns({ style, children }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[isTextLarge ? styles.stack : styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isTextLarge && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
