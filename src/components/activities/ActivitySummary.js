import { StyleSheet, View } from 'react-native';
import { isUnrated } from '../../metrics/tss';
import { SPACING } from '../../theme/layout';
import { formatActivityTitle, formatDate } from '../../utils/formatDates';
import {
  formatDuration,
  formatMeasure,
  formatNumber,
  joinDetails,
  measureDistance,
  measurePaceOrSpeed,
} from '../../utils/formatNumbers';
import { usesPace } from '../../utils/units';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { ZoneBar } from '../ZoneBar';

/** Formats the measure that the sport's athletes read first: power, else pace or speed, else heart rate. */
function formatIntensity({ sport, source, movingSec, distanceM, normPowerW, avgHr }, units) {
  if (normPowerW && !usesPace(sport)) {
    return formatMeasure({ value: formatNumber(normPowerW), unit: source === 'manual' ? 'W' : 'W\u00A0NP' });
  }
  if (distanceM) return formatMeasure(measurePaceOrSpeed(distanceM / movingSec, units, sport));
  return avgHr && formatMeasure({ value: formatNumber(avgHr), unit: 'bpm' });
}

function listMeasures(activity, units) {
  const { sport, movingSec, distanceM } = activity;
  return [
    formatDuration(movingSec),
    distanceM && formatMeasure(measureDistance(distanceM, units, sport)),
    formatIntensity(activity, units),
  ];
}

/** Returns what a screen reader says for the row of `activity`. */
export function describeActivity(activity, units) {
  return [
    formatActivityTitle(activity),
    formatDate(activity.localDate, 'long'),
    ...listMeasures(activity, units),
    isUnrated(activity) ? 'not rated' : `${formatNumber(activity.tss)} TSS`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The content of a list row: sport, title, date, measures, zone bar and TSS. */
export function ActivitySummary({ activity, units }) {
  return (
    <>
      <IconBadge name={activity.sport} color={activity.sport} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong">{formatActivityTitle(activity)}</AppText>
          <AppText variant="caption" color="onSurfaceTertiary">
            {formatDate(activity.localDate, 'short')}
          </AppText>
        </View>
        <AppText variant="caption" color="onSurfaceSecondary">
          {joinDetails(...listMeasures(activity, units))}
        </AppText>
        {activity.zoneSec && <ZoneBar zoneSec={activity.zoneSec} style={styles.zoneBar} />}
      </View>
      {!isUnrated(activity) && (
        <View style={styles.stress}>
          <AppText variant="figure">{formatNumber(activity.tss)}</AppText>
          <AppText variant="caption" color="onSurfaceTertiary">
            TSS
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  zoneBar: { marginTop: SPACING.xs },
  stress: { minWidth: 40, alignItems: 'flex-end' },
});
