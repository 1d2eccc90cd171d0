import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';

/** Gives each child an equal share of the row. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
