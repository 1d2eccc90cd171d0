import { useMemo } from 'react';
import { createDateAxis } from '../charts/axes';
import { Chart } from '../charts/Chart';
import { describeValues, Readout } from './Readout';

/** A Chart over `dates` whose Readout takes the props `getReadout(index)`. The cursor starts on the last date. */
export function TrendChart({ dates, getReadout, defaultIndex = dates.length - 1, ...chartProps }) {
  const xAxis = useMemo(() => createDateAxis(dates), [dates]);

  function describePoint(index) {
    const { stat, items } = getReadout(index);
    return describeValues([stat, ...items]);
  }

  return (
    <Chart
      {...chartProps}
      xAxis={xAxis}
      defaultIndex={defaultIndex}
      renderReadout={(index) => <Readout {...getReadout(index)} />}
      describePoint={describePoint}
    />
  );
}
