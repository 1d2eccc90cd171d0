import { StyleSheet } from 'react-native';
import { ALL_SPORTS, SPORTS, TRAINING_SPORTS } from '../../constants/sports';
import { SPACING } from '../../theme/layout';
import { ChipFilter } from '../ChipFilter';

const OPTIONS = ALL_SPORTS.map((sport) => ({
  value: sport,
  label: SPORTS[sport].label,
  icon: TRAINING_SPORTS.includes(sport) ? sport : undefined,
}));

/** `value` is a sport, or null for all of them. */
export function SportFilter({ value, onChange }) {
  return (
    <ChipFilter
      label="Filter by sport"
      options={OPTIONS}
      value={value}
      style={styles.filter}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  filter: { marginBottom: SPACING.sm },
});
