import { useMemo } from 'react';
import { SPORTS } from '../../constants/sports';
import { formatNumber } from '../../utils/formatNumbers';
import { formatWeekLabel } from '../../utils/formatWeeks';
import { sumValues } from '../../utils/numbers';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { TrendChart } from './TrendChart';

export function WeeklyTssCard({ trends }) {
  const { weekStartDates, weeklyTss, averageWeeklyTss, today } = trends;
  const panels = useMemo(
    () => [
      { height: 96, series: weeklyTss.map(({ sport, values }) => ({ type: 'bar', values, color: sport })) },
    ],
    [weeklyTss],
  );
  const totals = weekStartDates.map((_, index) => sumValues(weeklyTss.map(({ values }) => values[index])));

  function getReadout(index) {
    return {
      stat: {
        label: formatWeekLabel(weekStartDates[index], today),
        value: formatNumber(totals[index]),
        unit: 'TSS',
        glossaryKey: 'tss',
      },
      items: weeklyTss.map(({ sport, values }) => ({
        label: SPORTS[sport].label,
        value: formatNumber(values[index]),
        color: sport,
      })),
    };
  }

  return (
    <Card>
      <CardHeader
        icon="bar-chart-outline"
        title="Weekly TSS"
        detail={averageWeeklyTss !== null && `Average ${formatNumber(averageWeeklyTss)}`}
      />
      <TrendChart
        label={`Weekly TSS chart. The biggest week scored ${formatNumber(Math.max(...totals))}.`}
        dates={weekStartDates}
        panels={panels}
        getReadout={getReadout}
      />
    </Card>
  );
}
