import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { listZoneRanges } from '../../metrics/zones';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { ZoneLabel } from '../ZoneLabel';

const ZONE_KINDS = {
  power: { icon: 'flash-outline', unit: 'W' },
  hr: { icon: 'heart-outline', unit: 'bpm' },
};

function formatZoneRange({ low, high }, unit) {
  if (high === null) return `${low}+ ${unit}`;
  return low === 0 ? `up to ${high} ${unit}` : `${low}–${high} ${unit}`;
}

/** The five zones of `kind`, 'power' or 'hr'. Without `thresholdValue` it shows `emptyMessage`. */
export function ZoneTable({ kind, title, thresholdName, thresholdValue, emptyMessage }) {
  const { icon, unit } = ZONE_KINDS[kind];
  const isTextLarge = useIsTextLarge();
  const detail = thresholdName && thresholdValue ? `${thresholdName} ${thresholdValue} ${unit}` : null;
  return (
    <Card>
      <CardHeader icon={icon} title={title} detail={detail} />
      {thresholdValue ? (
        <View style={{ gap: isTextLarge ? SPACING.md : 6 }}>
          {listZoneRanges(kind, thresholdValue).map((range) => (
            <View key={range.zone} accessible style={!isTextLarge && styles.row}>
              <ZoneLabel zone={range.zone} />
              <AppText variant="figureSmall">{formatZoneRange(range, unit)}</AppText>
            </View>
          ))}
        </View>
      ) : (
        <AppText color="onSurfaceTertiary">{emptyMessage}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
