import { useMemo } from 'react';
import { useUnits } from '../../hooks/useProfile';
import {
  formatDuration,
  formatHoursAndMinutes,
  formatMeasure,
  MISSING_VALUE,
} from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { createDurationAxis } from '../charts/axes';
import { Chart } from '../charts/Chart';
import { listStreamChannels, SMOOTHING_WINDOW_MIN } from './listStreamChannels';
import { StreamReadout } from './StreamReadout';

function describeSample(channels, index) {
  const readings = channels.map(({ name, measureSample }) => {
    const measure = measureSample(index);
    return `${name} ${measure.value === MISSING_VALUE ? 'no data' : formatMeasure(measure)}`;
  });
  return `${formatDuration(index)}: ${readings.join(', ')}`;
}

/** Returns the first index from the middle of `values` that is not in a gap, else the middle. */
function findDefaultIndex(values) {
  const middleIndex = Math.floor(values.length / 2);
  return Math.max(
    middleIndex,
    values.findIndex((value, index) => index >= middleIndex && value !== null),
  );
}

function StreamChart({ channels }) {
  const [{ values }] = channels;
  const sampleCount = values.length;
  const panels = useMemo(() => channels.map(({ panel }) => panel), [channels]);
  const xAxis = useMemo(
    () => createDurationAxis(Array.from({ length: sampleCount }, (_, index) => index)),
    [sampleCount],
  );
  const channelNames = channels.map(({ name }) => name.toLowerCase()).join(', ');
  return (
    <Chart
      label={`Timeline of ${channelNames} over ${formatHoursAndMinutes(sampleCount)}`}
      xAxis={xAxis}
      panels={panels}
      defaultIndex={findDefaultIndex(values)}
      renderReadout={(index) => <StreamReadout channels={channels} index={index} />}
      describePoint={(index) => describeSample(channels, index)}
    />
  );
}

/** Charts each channel of `stream` under one cursor. The index of a sample is its moving time in seconds. */
export function StreamChartCard({ stream, sport }) {
  const units = useUnits();
  const channels = useMemo(() => listStreamChannels(stream, sport, units), [stream, sport, units]);
  if (channels.length === 0) return null;
  return (
    <Card>
      <StreamChart channels={channels} />
      {channels.some(({ isSmoothed }) => isSmoothed) && (
        <AppText variant="caption" color="onSurfaceTertiary">
          {`Solid lines show the ${SMOOTHING_WINDOW_MIN}-minute average, and faint lines every peak.`}
        </AppText>
      )}
    </Card>
  );
}
