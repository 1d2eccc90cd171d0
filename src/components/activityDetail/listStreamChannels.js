// A "channel" is one charted column of a stream: `{ name, unit, color, values, isSmoothed, panel }` and
// `measureSample(index)`, which returns the recorded value as a measure.
import { SEC_PER_HOUR, SEC_PER_MIN } from '../../constants/time';
import { computePlottedPaces, excludeStop } from '../../metrics/pace';
import { computeRollingMean } from '../../metrics/rollingMean';
import {
  formatDuration,
  formatNumber,
  measureElevation,
  measurePaceOrSpeed,
} from '../../utils/formatNumbers';
import { getUnit, usesPace } from '../../utils/units';

export const SMOOTHING_WINDOW_MIN = 3;

const MAX_UNSMOOTHED_SEC = 2 * SEC_PER_HOUR;
const FAINT_OPACITY = 0.3;
const MAIN_PANEL_HEIGHT = 88;
const PANEL_HEIGHT = 66;
const STROKE_WIDTH = 1.4;
const POWER_STEPS_W = [25, 50, 100, 200, 300, 400, 500, 1000];
const HR_STEPS_BPM = [10, 20, 30, 40, 50, 100];
const SPEED_STEPS = [1, 2, 5, 10, 15, 20, 25, 30, 40, 50, 100];
const PACE_STEPS_SEC = [10, 15, 30, 60, 120, 180, 240, 300, 600, 1200, 3600];
// Coarse steps keep the altitude noise of a flat route from looking like hills.
const ELEVATION_STEPS = [25, 50, 100, 200, 300, 500, 1000, 2000, 5000, 10_000, 20_000];

function convertColumn(column, { size }) {
  return size === 1 ? column : column.map((value) => (value === null ? null : value / size));
}

function buildPowerColumn({ powerW }) {
  return {
    name: 'Power',
    color: 'power',
    type: 'area',
    values: powerW,
    isNoisy: true,
    yAxis: { includedValues: [0], tickSteps: POWER_STEPS_W },
    measureSample: (index) => ({ value: formatNumber(powerW[index]), unit: 'W' }),
  };
}

function buildHeartRateColumn({ hr }) {
  return {
    name: 'Heart rate',
    color: 'heartRate',
    values: hr,
    yAxis: { tickSteps: HR_STEPS_BPM },
    measureSample: (index) => ({ value: formatNumber(hr[index]), unit: 'bpm' }),
  };
}

function buildPaceColumn({ speedMps }, sport, units) {
  return {
    name: 'Pace',
    color: 'ctl',
    values: computePlottedPaces(speedMps, sport, getUnit('pace', units, sport).size),
    isNoisy: true,
    yAxis: { isInverted: true, fitsValues: true, tickSteps: PACE_STEPS_SEC, formatTick: formatDuration },
    measureSample: (index) => measurePaceOrSpeed(excludeStop(speedMps[index], sport), units, sport),
  };
}

function buildSpeedColumn({ speedMps }, sport, units) {
  return {
    name: 'Speed',
    color: 'ctl',
    values: convertColumn(speedMps, getUnit('speed', units)),
    isNoisy: true,
    yAxis: { includedValues: [0], tickSteps: SPEED_STEPS },
    measureSample: (index) => measurePaceOrSpeed(speedMps[index], units, sport),
  };
}

function buildElevationColumn({ altM }, units) {
  return {
    name: 'Elevation',
    color: 'onSurfaceTertiary',
    type: 'area',
    values: convertColumn(altM, getUnit('elevation', units)),
    yAxis: { tickSteps: ELEVATION_STEPS },
    measureSample: (index) => measureElevation(altM[index], units),
  };
}

function shouldSmooth({ isNoisy = false, values }) {
  return isNoisy && values.length > MAX_UNSMOOTHED_SEC;
}

/** The peaks of a long, noisy column merge into a block, so they are drawn faintly behind its rolling mean. */
function buildSeries(column) {
  const { type, values, color } = column;
  const series = { type, values, color, strokeWidth: STROKE_WIDTH };
  if (!shouldSmooth(column)) return [series];
  const means = computeRollingMean(values, (SMOOTHING_WINDOW_MIN * SEC_PER_MIN) / 2);
  return [
    { values, color, strokeWidth: 1, opacity: FAINT_OPACITY },
    { ...series, values: means, hasCursorDot: false },
  ];
}

/** Lists the channels that `stream` has, with the one that matters most to `sport` first and tallest. */
export function listStreamChannels(stream, sport, units) {
  const power = stream.powerW && buildPowerColumn(stream);
  const heartRate = stream.hr && buildHeartRateColumn(stream);
  const elevation = stream.altM && sport !== 'swim' && buildElevationColumn(stream, units);
  const columns = usesPace(sport)
    ? [stream.speedMps && buildPaceColumn(stream, sport, units), heartRate, power, elevation]
    : [power, heartRate, stream.speedMps && buildSpeedColumn(stream, sport, units), elevation];
  return columns.filter(Boolean).map((column, channelIndex) => {
    const { name, color, values, yAxis, measureSample } = column;
    const { unit } = measureSample(0);
    const panel = {
      ...yAxis,
      title: { text: `${name} (${unit})`, color },
      height: channelIndex === 0 ? MAIN_PANEL_HEIGHT : PANEL_HEIGHT,
      series: buildSeries(column),
    };
    return {
      name,
      unit,
      color,
      values,
      isSmoothed: shouldSmooth(column),
      measureSample,
      panel,
    };
  });
}
