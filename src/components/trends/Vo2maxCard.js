import { useMemo } from 'react';
import { SPORTS } from '../../constants/sports';
import { formatRecentDate } from '../../utils/formatDates';
import { formatNumber } from '../../utils/formatNumbers';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { TextCard } from '../TextCard';
import { TrendChart } from './TrendChart';

const HEADER = { icon: 'fitness-outline', title: 'VO₂max' };
const NO_ESTIMATE_TEXT =
  'No estimate in this period. It takes a recorded ride with 5 minutes of power, or a recorded run of 12 minutes.';

function Vo2maxChart({ trends }) {
  const { dates, vo2max, today } = trends;
  const panels = useMemo(
    () => [
      { height: 88, series: vo2max.map(({ sport, values }) => ({ type: 'step', values, color: sport })) },
    ],
    [vo2max],
  );
  const lastIndex = Math.max(...vo2max.map(({ values }) => values.findLastIndex((value) => value !== null)));

  function getReadout(index) {
    const estimates = vo2max.map(({ values }) => values[index]).filter((value) => value !== null);
    return {
      stat: {
        label: formatRecentDate(dates[index], today, 'short'),
        value: formatNumber(estimates.length > 0 ? Math.max(...estimates) : null, 1),
        unit: 'ml/kg/min',
        glossaryKey: 'vo2max',
      },
      items: vo2max.map(({ sport, values }) => ({
        label: SPORTS[sport].label,
        value: formatNumber(values[index], 1),
        color: sport,
      })),
    };
  }

  return (
    <TrendChart
      label="VO₂max chart: your best estimate of the last 28 days, by sport."
      dates={dates}
      panels={panels}
      defaultIndex={lastIndex}
      getReadout={getReadout}
    />
  );
}

export function Vo2maxCard({ trends }) {
  if (trends.vo2max.length === 0) return <TextCard {...HEADER} paragraphs={[NO_ESTIMATE_TEXT]} />;
  return (
    <Card>
      <CardHeader {...HEADER} detail="Best of 28 days" />
      <Vo2maxChart trends={trends} />
    </Card>
  );
}
