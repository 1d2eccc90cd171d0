import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { formatNumber } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { IconBadge } from '../IconBadge';
import { ProgressBar } from '../ProgressBar';

/** One result of describeInputs: its value, the points that it earned of its weight, and its rule. */
export function InputBreakdown({ input }) {
  const { label, icon, value, unit, score, color, detail } = input;
  return (
    <View accessible style={styles.breakdown}>
      <View style={styles.header}>
        <IconBadge name={icon} size={38} color={score ? color : 'onSurfaceTertiary'} />
        <View style={styles.title}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="onSurfaceSecondary">
            {score
              ? `${formatNumber(score.points, 1)} of ${formatNumber(score.weight, 1)} points`
              : 'Not counted'}
          </AppText>
        </View>
        <Figure value={value} unit={unit} />
      </View>
      <ProgressBar fraction={score?.fraction ?? 0} color={color} height={6} />
      <AppText variant="caption" color="onSurfaceTertiary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.sm, paddingVertical: SPACING.md + 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
