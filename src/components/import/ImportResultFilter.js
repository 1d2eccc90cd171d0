import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { Chip } from '../Chip';
import { RESULT_STATUSES } from './resultStatuses';

const MIN_FILTERED_RESULT_COUNT = 8;

/** Narrows a long, mixed result list to one status. A `selectedStatus` of null shows all. */
export function ImportResultFilter({ report, selectedStatus, onChange }) {
  const statuses = Object.keys(RESULT_STATUSES).filter((status) => report.counts[status] > 0);
  if (statuses.length < 2 || report.results.length < MIN_FILTERED_RESULT_COUNT) return null;
  return (
    <View role="radiogroup" aria-label="Show results" style={styles.chips}>
      {[null, ...statuses].map((status) => (
        <Chip
          key={status}
          label={RESULT_STATUSES[status]?.countLabel ?? 'All'}
          isSelected={status === selectedStatus}
          onPress={() => onChange(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, rowGap: SPACING.sm },
});
