// A "channel" is one charted column of a stream: `{ name, color, panel, measureSample(index) }`.
import { computePlottedPaces, excludeStop } from '../../metrics/pace';
import {
  formatDuration,
  formatNumber,
  measureElevation,
  measurePaceOrSpeed,
} from '../../utils/formatNumbers';
import { getUnit, usesPace } from '../../utils/units';

const MAIN_PANEL_HEIGHT = 92;
const PANEL_HEIGHT = 60;
const STROKE_WIDTH = 1.4;
const PACE_STEPS_SEC = [10, 15, 30, 60, 120, 180, 300, 600, 1200, 3600];
// Coarse steps keep the altitude noise of a flat route from looking like hills.
const ELEVATION_STEPS = [10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000];

function convertColumn(column, { size }) {
  return size === 1 ? column : column.map((value) => (value === null ? null : value / size));
}

function describePower({ powerW }) {
  return {
    name: 'Power',
    color: 'power',
    type: 'area',
    values: powerW,
    yAxis: { includedValues: [0] },
    measureSample: (index) => ({ value: formatNumber(powerW[index]), unit: 'W' }),
  };
}

function describeHeartRate({ hr }) {
  return {
    name: 'Heart rate',
    color: 'heartRate',
    values: hr,
    measureSample: (index) => ({ value: formatNumber(hr[index]), unit: 'bpm' }),
  };
}

function describePace({ speedMps }, sport, units) {
  return {
    name: 'Pace',
    color: 'ctl',
    values: computePlottedPaces(speedMps, sport, getUnit('pace', units, sport).size),
    yAxis: { isInverted: true, tickSteps: PACE_STEPS_SEC, formatTick: formatDuration },
    measureSample: (index) => measurePaceOrSpeed(excludeStop(speedMps[index], sport), units, sport),
  };
}

function describeSpeed({ speedMps }, sport, units) {
  return {
    name: 'Speed',
    color: 'ctl',
    values: convertColumn(speedMps, getUnit('speed', units)),
    yAxis: { includedValues: [0] },
    measureSample: (index) => measurePaceOrSpeed(speedMps[index], units, sport),
  };
}

function describeElevation({ altM }, units) {
  return {
    name: 'Elevation',
    color: 'onSurfaceTertiary',
    type: 'area',
    values: convertColumn(altM, getUnit('elevation', units)),
    yAxis: { tickSteps: ELEVATION_STEPS },
    measureSample: (index) => measureElevation(altM[index], units),
  };
}

/** Lists the channels that `stream` has, with the one that matters most to `sport` first and tallest. */
export function listStreamChannels(stream, sport, units) {
  const power = stream.powerW && describePower(stream);
  const heartRate = stream.hr && describeHeartRate(stream);
  const elevation = stream.altM && sport !== 'swim' && describeElevation(stream, units);
  const columns = usesPace(sport)
    ? [stream.speedMps && describePace(stream, sport, units), heartRate, power, elevation]
    : [power, heartRate, stream.speedMps && describeSpeed(stream, sport, units), elevation];
  return columns.filter(Boolean).map(({ name, color, type, values, yAxis, measureSample }, channelIndex) => ({
    name,
    color,
    measureSample,
    panel: {
      ...yAxis,
      height: channelIndex === 0 ? MAIN_PANEL_HEIGHT : PANEL_HEIGHT,
      series: [{ type, values, color, strokeWidth: STROKE_WIDTH }],
    },
  }));
}
