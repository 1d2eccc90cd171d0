import { StyleSheet, View } from 'react-native';
import { TSS_SOURCE_LABELS } from '../../constants/labels';
import { formatNumber, joinDetails } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Figure } from '../Figure';

function describeSource({ tssSource, intensityFactor }) {
  return joinDetails(
    `From ${TSS_SOURCE_LABELS[tssSource]}`,
    intensityFactor && `IF ${formatNumber(intensityFactor, 2)}`,
  );
}

function describeMissingInput({ duration, distance, avgHr, avgPower }) {
  if (duration) return 'TSS needs a duration';
  return distance || avgHr || avgPower ? 'Check your numbers' : 'TSS needs an effort';
}

/** The TSS that saving would give, with its source. `evaluation` is the result of evaluateActivityForm. */
export function StressPreview({ evaluation: { stress, errors } }) {
  const tssText = formatNumber(stress?.tss, 1);
  const sourceText = stress ? describeSource(stress) : describeMissingInput(errors);
  return (
    <View
      accessible
      aria-label={stress ? `${tssText} TSS. ${sourceText}` : sourceText}
      style={styles.preview}
    >
      <Figure value={tssText} unit="TSS" color="tint" />
      <AppText variant="caption" color="onSurfaceTertiary" maxFontSizeMultiplier={1.4}>
        {sourceText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
