import { useMemo } from 'react';
import { classifyRampRate, computePresentMean, SUSTAINABLE_RAMP_RATE } from '../../metrics/trends';
import { formatSignedNumber, MISSING_VALUE } from '../../utils/formatNumbers';
import { formatWeekLabel } from '../../utils/formatWeeks';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { TrendChart } from './TrendChart';

const RAMP_CLASSES = {
  falling: { label: 'Easing off', color: 'other' },
  sustainable: { label: 'Sustainable', color: 'statusSuccess' },
  fast: { label: 'Building fast', color: 'statusWarning' },
  steep: { label: 'Too steep', color: 'statusError' },
};

function buildPanels(rampRates) {
  const series = Object.entries(RAMP_CLASSES).map(([className, { color }]) => ({
    type: 'bar',
    values: rampRates.map((rate) => (rate !== null && classifyRampRate(rate) === className ? rate : null)),
    color,
  }));
  return [{ height: 88, series, includedValues: [SUSTAINABLE_RAMP_RATE], formatTick: formatSignedNumber }];
}

export function RampRateCard({ trends }) {
  const { weekStartDates, rampRates, today } = trends;
  const panels = useMemo(() => buildPanels(rampRates), [rampRates]);
  const average = formatSignedNumber(computePresentMean(rampRates), 1);

  function getReadout(index) {
    const rampRate = rampRates[index];
    const rampClass = rampRate === null ? null : RAMP_CLASSES[classifyRampRate(rampRate)];
    return {
      stat: {
        label: formatWeekLabel(weekStartDates[index], today),
        value: formatSignedNumber(rampRate, 1),
        unit: 'CTL',
        glossaryKey: 'rampRate',
      },
      items: [{ label: '7-day change', value: rampClass?.label ?? MISSING_VALUE, color: rampClass?.color }],
      itemWidth: 96,
    };
  }

  return (
    <Card>
      <CardHeader icon="speedometer-outline" title="Ramp rate" detail={`Average ${average}`} />
      <TrendChart
        label={`Ramp rate chart. Fitness changed by ${average} a week on average.`}
        dates={weekStartDates}
        panels={panels}
        getReadout={getReadout}
      />
    </Card>
  );
}
