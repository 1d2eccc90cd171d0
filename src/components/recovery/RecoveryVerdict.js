import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { BANDS, describeAdvice, describeRecovery } from './recoveryText';
import { ScoreRing } from './ScoreRing';

/** The score ring beside the band and its reason, or above them with large text. */
export function RecoveryVerdict({ recovery, showsAdvice = false }) {
  const isTextLarge = useIsTextLarge();
  const { label, color } = BANDS[recovery.band];
  const advice = describeAdvice(recovery);
  const reason = describeRecovery(recovery);
  return (
    <View style={isTextLarge ? styles.column : styles.row}>
      <ScoreRing score={recovery.score} color={color} />
      <View style={!isTextLarge && styles.rowText}>
        <AppText variant="subtitle" color={color}>
          {label}
        </AppText>
        <AppText color="onSurfaceSecondary">{showsAdvice && advice ? `${reason} ${advice}` : reason}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { gap: SPACING.md },
  rowText: { flex: 1 },
});
