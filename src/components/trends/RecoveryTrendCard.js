import { useMemo, useState } from 'react';
import { formatRecentDate } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { SegmentedControl } from '../SegmentedControl';
import { listRecoveryMetrics } from './recoveryMetrics';
import { TrendChart } from './TrendChart';

const ITEMS_WIDTH = 144;

/** One chart with a switch between the recovery metrics that have data. */
export function RecoveryTrendCard({ trends }) {
  const { dates, recovery, today } = trends;
  const metrics = useMemo(() => listRecoveryMetrics(recovery, dates), [recovery, dates]);
  const [selectedLabel, setSelectedLabel] = useState(null);
  const metric = metrics.find(({ label }) => label === selectedLabel) ?? metrics[0];
  const { name, values, unit, glossaryKey, formatValue, listItems, panels } = metric;
  const recordedDays = formatCount(values.filter((value) => value !== null).length, 'day');

  function getReadout(index) {
    const items = listItems(index);
    return {
      stat: {
        label: formatRecentDate(dates[index], today, 'short'),
        value: formatValue(values[index]),
        unit,
        glossaryKey,
      },
      items,
      itemWidth: ITEMS_WIDTH / items.length,
    };
  }

  return (
    <Card>
      <CardHeader icon="battery-charging-outline" title="Recovery" detail={`${recordedDays} recorded`} />
      <SegmentedControl
        label="Recovery metric"
        options={metrics.map(({ label }) => ({ value: label, label }))}
        value={metric.label}
        onChange={setSelectedLabel}
      />
      <TrendChart
        label={`${name} chart, with ${recordedDays} recorded.`}
        dates={dates}
        panels={panels}
        defaultIndex={values.findLastIndex((value) => value !== null)}
        getReadout={getReadout}
      />
    </Card>
  );
}
