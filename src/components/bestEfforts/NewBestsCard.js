import { StyleSheet, View } from 'react-native';
import { RECENT_DAY_COUNT } from '../../metrics/effortRecords';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { formatMarkedDurations, formatRunDistance } from './formatEfforts';
import { NEW_BEST_STYLES } from './newBestStyles';

/** Returns the efforts whose mark is `newBest` as "Fastest 5 km · Power for 5 s to 1 min", or ''. */
function describeMarkedEfforts({ powerCurve, bestTimes }, newBest) {
  const durations = formatMarkedDurations(powerCurve?.watts ?? [], newBest);
  const distances = (bestTimes ?? [])
    .filter((row) => row.newBest === newBest)
    .map(({ target }) => formatRunDistance(target).toLowerCase())
    .join(', ');
  return [distances && `Fastest ${distances}`, durations && `Power for ${durations}`]
    .filter(Boolean)
    .join(' · ');
}

/** At most two rows that sum up an activity's new bests and say what they beat. Null when there is none. */
export function NewBestsCard({ efforts, sport }) {
  const baselines = {
    allTime: `Better than every earlier ${sport}`,
    recent: `Better than every ${sport} of the previous ${RECENT_DAY_COUNT} days`,
  };
  const rows = Object.entries(NEW_BEST_STYLES)
    .map(([newBest, style]) => ({ ...style, newBest, text: describeMarkedEfforts(efforts, newBest) }))
    .filter(({ text }) => text);
  if (rows.length === 0) return null;

  return (
    <Card>
      {rows.map(({ newBest, label, icon, color, text }) => (
        <View key={newBest} accessible style={styles.row}>
          <IconBadge name={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="captionStrong" color={color}>
              {label}
            </AppText>
            <AppText variant="bodyStrong">{text}</AppText>
            <AppText variant="caption" color="onSurfaceTertiary">
              {baselines[newBest]}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
