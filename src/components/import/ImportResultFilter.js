import { StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../theme/layout';
import { ChipFilter } from '../ChipFilter';
import { RESULT_STATUSES } from './resultStatuses';

const MIN_FILTERED_RESULT_COUNT = 8;

/** Narrows a long, mixed result list to one status. A `selectedStatus` of null shows all. */
export function ImportResultFilter({ report, selectedStatus, onChange }) {
  const statuses = Object.keys(RESULT_STATUSES).filter((status) => report.counts[status] > 0);
  if (statuses.length < 2 || report.results.length < MIN_FILTERED_RESULT_COUNT) return null;
  return (
    <ChipFilter
      label="Show results"
      options={statuses.map((status) => ({ value: status, label: RESULT_STATUSES[status].pluralLabel }))}
      value={selectedStatus}
      style={styles.filter}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: -GUTTER, marginVertical: -SPACING.xs },
});
