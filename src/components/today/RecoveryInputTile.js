import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';

/** One result of describeInputs, with a bar filled to its share of the possible points. */
export function RecoveryInputTile({ input }) {
  const { label, icon, value, unit, score, color, note } = input;
  return (
    <View style={styles.tile}>
      <View style={styles.label}>
        <Icon name={icon} size={12} color="onSurfaceTertiary" scalesWithText />
        <AppText variant="caption" color="onSurfaceTertiary">
          {label}
        </AppText>
      </View>
      <Figure value={value} unit={unit} />
      <ProgressBar fraction={score?.fraction ?? 0} color={color} />
      <AppText variant="caption" color="onSurfaceTertiary" style={styles.note}>
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  note: { marginTop: SPACING.xs },
});
