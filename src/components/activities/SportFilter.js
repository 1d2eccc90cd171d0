import { ScrollView, StyleSheet } from 'react-native';
import { ALL_SPORTS, SPORTS, TRAINING_SPORTS } from '../../constants/sports';
import { GUTTER, SPACING } from '../../theme/layout';
import { Chip } from '../Chip';

/** `value` is a sport, or null for all of them. */
export function SportFilter({ value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by sport"
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.content}
    >
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {ALL_SPORTS.map((sport) => (
        <Chip
          key={sport}
          label={SPORTS[sport].label}
          icon={TRAINING_SPORTS.includes(sport) ? sport : undefined}
          isSelected={value === sport}
          onPress={() => onChange(sport)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
