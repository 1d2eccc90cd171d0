import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';

/** One bar for each step, filled up to `stepIndex`. Back appears from the second step on. */
export function StepHeader({ stepIndex, stepCount, onBack }) {
  return (
    <View style={styles.header}>
      {stepIndex > 0 && <IconButton icon="chevron-back" label="Back" style={styles.back} onPress={onBack} />}
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.bars}
      >
        {Array.from({ length: stepCount }, (_, barIndex) => (
          <View key={barIndex} style={styles.bar}>
            <ProgressBar fraction={barIndex <= stepIndex ? 1 : 0} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
  },
  back: { marginLeft: -SPACING.md },
  bars: { flex: 1, flexDirection: 'row', gap: 6 },
  bar: { flex: 1 },
});
