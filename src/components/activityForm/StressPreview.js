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

/** The TSS that saving would give, with its source. `stress` is null while it is unknown. */
export function StressPreview({ stress }) {
  const tssText = formatNumber(stress?.tss, 1);
  const sourceText = stress ? describeSource(stress) : 'No TSS yet';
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
