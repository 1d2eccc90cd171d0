import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { formatMeasure, joinDetails } from '../../utils/formatNumbers';
import { measureTarget } from '../../utils/formatWorkout';
import { AppText } from '../AppText';
import { Figure } from '../Figure';

/** A step with its duration and zone. Its first target leads, and the others are alternatives. */
export function StepRow({ step, units, sport }) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const [mainTarget, ...otherTargets] = step.targets.map((target) => measureTarget(target, units, sport));
  return (
    <View accessible style={styles.row}>
      <View style={[styles.zoneMark, { backgroundColor: colors.zones[step.zone - 1] }]} />
      <View style={[styles.content, !isTextLarge && styles.columns]}>
        <View style={!isTextLarge && styles.name}>
          <AppText variant="bodyStrong">{step.name}</AppText>
          <AppText variant="caption" color="onSurfaceSecondary">
            {joinDetails(`${step.durationMin} min`, `Z${step.zone}`)}
          </AppText>
        </View>
        <View style={!isTextLarge && styles.targets}>
          {mainTarget && <Figure variant="figureSmall" {...mainTarget} />}
          {otherTargets.map((measure) => (
            <AppText key={measure.unit} variant="caption" color="onSurfaceTertiary">
              {formatMeasure(measure)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 10 },
  zoneMark: { width: SPACING.xs, borderRadius: RADIUS.pill },
  content: { flex: 1, gap: SPACING.xs },
  columns: { flexDirection: 'row' },
  name: { flex: 1 },
  targets: { alignItems: 'flex-end' },
});
