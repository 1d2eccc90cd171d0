import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../theme/layout';
import { Chip } from '../Chip';
import { RESULT_STATUSES } from './resultStatuses';

const MIN_FILTERED_RESULT_COUNT = 8;

/** Narrows a long, mixed result list to one status. A `selectedStatus` of null shows all. */
export function ImportResultFilter({ report, selectedStatus, onChange }) {
  const statuses = Object.keys(RESULT_STATUSES).filter((status) => report.counts[status] > 0);
  if (statuses.length < 2 || report.results.length < MIN_FILTERED_RESULT_COUNT) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Show results"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[null, ...statuses].map((status) => (
        <Chip
          key={status}
          label={RESULT_STATUSES[status]?.countLabel ?? 'All'}
          isSelected={status === selectedStatus}
          onPress={() => onChange(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER, marginVertical: -SPACING.xs },
  chips: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
