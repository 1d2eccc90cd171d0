import { View } from 'react-native';
import { RADIUS } from '../theme/layout';
import { useFillColor, useStyles } from '../theme/ThemeContext';
import { clampValue } from '../utils/numbers';

/** A horizontal bar filled to `fraction`, from 0 to 1. */
export function ProgressBar({ fraction, color = 'tint', height = 4, ...viewProps }) {
  const styles = useStyles(createStyles);
  const fillStyle = { width: `${clampValue(fraction, 0, 1) * 100}%`, backgroundColor: useFillColor(color) };
  return (
    <View style={[styles.track, { height }]} {...viewProps}>
      <View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const createStyles = (colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceContainerHigh },
  fill: { flex: 1, borderRadius: RADIUS.pill },
});
