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

function StreamChart({ channels }) {
  const [{ sampleCount }] = channels;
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
      defaultIndex={Math.floor(sampleCount / 2)}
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
