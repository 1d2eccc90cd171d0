import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOAD_METRICS } from '../../constants/labels';
import { SPACING } from '../../theme/layout';
import { formatRecentDate } from '../../utils/formatDates';
import { formatLoadValue, formatNumber, joinDetails } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { createDateAxis } from '../charts/axes';
import { Chart } from '../charts/Chart';
import { StatGrid } from '../StatGrid';
import { buildFitnessChart } from './fitnessChart';
import { describeValues } from './Readout';

function listLoadStats(load, index) {
  return Object.entries(LOAD_METRICS).map(([metric, { name, abbreviation }]) => ({
    label: `${name} ${abbreviation}`,
    value: formatLoadValue(metric, load[metric][index]),
    color: metric,
    glossaryKey: metric,
  }));
}

function describeFitnessChange(ctlValues) {
  const [firstCtl, lastCtl] = [ctlValues.find((ctl) => ctl !== null), ctlValues.at(-1)];
  return `Fitness and form chart. Fitness went from ${formatNumber(firstCtl, 1)} to ${formatNumber(lastCtl, 1)}.`;
}

/** CTL and ATL above TSB. With a `racePlan`, a range that ends today continues in dashes to race day. */
export function FitnessCard({ trends, racePlan }) {
  const { today, toDate } = trends;
  const { dates, load, panels, lastRecordedIndex } = useMemo(() => {
    const plannedDays = racePlan && toDate === today ? racePlan.days.filter(({ date }) => date > today) : [];
    return buildFitnessChart(trends, plannedDays);
  }, [trends, racePlan, today, toDate]);
  const xAxis = useMemo(() => createDateAxis(dates), [dates]);
  const firstIndex = trends.load.ctl.findIndex((ctl) => ctl !== null);

  function describeDate(index) {
    const date = dates[index];
    const isPlanned = date > toDate;
    return joinDetails(
      formatRecentDate(date, today, 'short'),
      isPlanned && date === racePlan.date && 'race day',
      isPlanned ? 'planned' : 'end of day',
    );
  }

  function renderReadout(index) {
    return (
      <View style={styles.readout}>
        <AppText variant="caption" color="onSurfaceSecondary">
          {describeDate(index)}
        </AppText>
        <StatGrid stats={listLoadStats(load, index)} />
      </View>
    );
  }

  return (
    <Card>
      <CardHeader icon="trending-up" title="Fitness and form" />
      <Chart
        label={describeFitnessChange(trends.load.ctl)}
        xAxis={xAxis}
        panels={panels}
        defaultIndex={lastRecordedIndex}
        renderReadout={renderReadout}
        describePoint={(index) => `${describeDate(index)}, ${describeValues(listLoadStats(load, index))}`}
      />
      {firstIndex > 0 && (
        <AppText variant="caption" color="onSurfaceTertiary">
          {`Your history starts on ${formatRecentDate(trends.dates[firstIndex], today, 'dayMonth')}. Import older activities to extend it.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: { gap: 2, marginTop: -SPACING.xs },
});
