import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LOAD_METRICS } from '../../constants/labels';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useOverlay } from '../../hooks/useOverlay';
import { SPACING } from '../../theme/layout';
import { formatLoadValue, formatNumber } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Sparkline } from '../charts/Sparkline';
import { Figure } from '../Figure';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

// Below this window width, a third of the card cannot hold a value and its change in one row.
const MIN_INLINE_WIDTH = 375;
const CHANGE_DIRECTIONS = {
  [-1]: { icon: 'caret-down', word: 'down' },
  0: { icon: 'remove', word: 'unchanged' },
  1: { icon: 'caret-up', word: 'up' },
};

function describeChange(change) {
  const size = formatNumber(Math.abs(change), 1);
  const sign = Math.sign(Number(change.toFixed(1)));
  const { icon, word } = CHANGE_DIRECTIONS[sign];
  return { icon, size, spokenText: `, ${sign === 0 ? word : `${word} ${size}`} from yesterday` };
}

/** CTL, ATL or TSB at the start of today, with its change and recent values. A tap explains it. */
export function LoadMetric({ metric, load }) {
  const { explainMetric } = useOverlay();
  const { width, fontScale } = useWindowDimensions();
  // With large text, each metric has the whole width of the card.
  const isChangeInline = useIsTextLarge() || width >= MIN_INLINE_WIDTH * fontScale;
  const { name, abbreviation } = LOAD_METRICS[metric];
  const value = formatLoadValue(metric, load.startOfDay[metric]);
  const change = load.change && describeChange(load.change[metric]);
  return (
    <Touchable
      aria-label={`${name} ${abbreviation}: ${value}${change?.spokenText ?? ''}`}
      accessibilityHint="Explains this metric"
      onPress={() => explainMetric(metric)}
    >
      <AppText variant="captionStrong" color="onSurfaceSecondary">
        {`${name} `}
        <AppText variant="caption" color="onSurfaceTertiary">
          {abbreviation}
        </AppText>
      </AppText>
      <View style={[styles.figures, isChangeInline && styles.inlineFigures]}>
        <Figure value={value} color={metric} />
        {change && (
          <View style={styles.change}>
            <Icon name={change.icon} size={11} color="onSurfaceTertiary" scalesWithText />
            <AppText variant="caption" color="onSurfaceTertiary">
              {change.size}
            </AppText>
          </View>
        )}
      </View>
      {change && <Sparkline values={load.history.map((day) => day[metric])} color={metric} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { marginBottom: 2 },
  inlineFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.xs },
  change: { flexDirection: 'row', alignItems: 'center', gap: 1, marginBottom: 2 },
});
