import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { SPACING } from '../../theme/layout';
import { formatDuration } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { CardHeader } from '../CardHeader';
import { estimateLabelWidth } from '../charts/ticks';
import { Figure } from '../Figure';

// The width of a value without its unit, at the default text size.
const VALUE_WIDTH = 46;

/** The value of each of `channels` at the sample `index`, in cells that keep their size during a drag. */
export function StreamReadout({ channels, index }) {
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const getCellWidth = (unit) => (isTextLarge ? '50%' : (VALUE_WIDTH + estimateLabelWidth(unit)) * fontScale);
  return (
    <>
      <CardHeader icon="analytics-outline" title="Timeline" detail={`At ${formatDuration(index)}`} />
      <View style={styles.cells}>
        {channels.map(({ name, unit, color, measureSample }) => (
          <View key={name} accessible style={[styles.cell, { flexBasis: getCellWidth(unit) }]}>
            <Figure variant="figureSmall" color={color} numberOfLines={1} {...measureSample(index)} />
            <AppText variant="caption" color="onSurfaceTertiary">
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { flexGrow: 1 },
});
