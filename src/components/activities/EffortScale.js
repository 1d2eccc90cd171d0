import { View } from 'react-native';
import { EFFORT_DESCRIPTIONS } from '../../constants/effort';
import { RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

// Ten targets of 44 pt do not fit the width of a phone.
const RPE_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** A choice of RPE from 1 to 10. `value` is null when none is selected. */
export function EffortScale({ value, hasError, onSelect }) {
  const styles = useStyles(createStyles);

  function selectRpe(rpe) {
    playSelectionHaptic();
    onSelect(rpe);
  }

  return (
    <View role="radiogroup" aria-label="Effort" style={styles.scale}>
      {RPE_ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((rpe) => (
            <Touchable
              key={rpe}
              role="radio"
              aria-label={`${rpe} of 10, ${EFFORT_DESCRIPTIONS[rpe - 1]}`}
              aria-checked={rpe === value}
              style={[styles.option, hasError && styles.invalid, rpe === value && styles.selected]}
              onPress={() => selectRpe(rpe)}
            >
              <AppText variant="figure" color={rpe === value ? 'onButtonFill' : 'onSurface'}>
                {rpe}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  scale: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.surfaceContainerHigh,
    backgroundColor: colors.surfaceContainerHigh,
  },
  invalid: { borderColor: colors.statusError },
  selected: { borderColor: colors.buttonFill, backgroundColor: colors.buttonFill },
});
