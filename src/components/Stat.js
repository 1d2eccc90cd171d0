import { View } from 'react-native';
import { useOverlay } from '../hooks/useOverlay';
import { MISSING_VALUE } from '../utils/formatNumbers';
import { AppText } from './AppText';
import { Figure } from './Figure';
import { Touchable } from './Touchable';

/** Returns the spoken form of a figure: "label: value unit". */
export function describeStat({ label, value, unit }) {
  return `${label}: ${value === MISSING_VALUE ? 'no data' : [value, unit].filter(Boolean).join(' ')}`;
}

/** A figure above its label. With `glossaryKey`, a tap explains the metric. */
export function Stat({ label, value, unit, color, glossaryKey, style }) {
  const { explainMetric } = useOverlay();
  const Container = glossaryKey ? Touchable : View;
  const explanationProps = glossaryKey && {
    accessibilityHint: 'Explains this metric',
    onPress: () => explainMetric(glossaryKey),
  };
  return (
    <Container
      accessible
      aria-label={describeStat({ label, value, unit })}
      style={style}
      {...explanationProps}
    >
      <Figure value={value} unit={unit} color={color} />
      <AppText variant="caption" color="onSurfaceTertiary">
        {label}
      </AppText>
    </Container>
  );
}
