import { View } from 'react-native';
import { useOverlay } from '../hooks/useOverlay';
import { MISSING_VALUE } from '../utils/formatNumbers';
import { AppText } from './AppText';
import { Figure } from './Figure';
import { Touchable } from './Touchable';

/** A figure above its label, spoken as "label: value unit". With `glossaryKey`, a tap explains the metric. */
export function Stat({ label, value, unit, color, glossaryKey, style }) {
  const { explainMetric } = useOverlay();
  const Container = glossaryKey ? Touchable : View;
  const explanationProps = glossaryKey && {
    accessibilityHint: 'Explains this metric',
    onPress: () => explainMetric(glossaryKey),
  };
  const spokenValue = value === MISSING_VALUE ? 'no data' : [value, unit].filter(Boolean).join(' ');
  return (
    <Container accessible aria-label={`${label}: ${spokenValue}`} style={style} {...explanationProps}>
      <Figure value={value} unit={unit} color={color} />
      <AppText variant="caption" color="onSurfaceTertiary">
        {label}
      </AppText>
    </Container>
  );
}
