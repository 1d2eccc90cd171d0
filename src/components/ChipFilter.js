import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../theme/layout';
import { Chip } from './Chip';

const ALL_OPTION = { value: null, label: 'All' };

/** A scrolling row of chips: "All", whose value is null, then `options`, each `{ value, label, icon }`. */
export function ChipFilter({ label, options, value, style, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.filter, style]}
      contentContainerStyle={styles.chips}
    >
      {[ALL_OPTION, ...options].map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding keeps each chip's hitSlop inside the scroll view.
  chips: { gap: 5, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
