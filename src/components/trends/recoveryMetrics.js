// The metrics of the recovery card. Each has its daily `values`, its chart `panel` and its readout.
import { FULL_SLEEP_MIN } from '../../metrics/recovery';
import { computePresentMean, hasAnyValue } from '../../metrics/trends';
import { formatClockMinutes, formatNumber, MISSING_VALUE } from '../../utils/formatNumbers';

const HRV_KINDS = {
  sdnn: { label: 'SDNN', color: 'statusSuccess' },
  rmssd: { label: 'RMSSD', color: 'ctl' },
  typed: { label: 'Check-in', color: 'atl' },
};
const PANEL_HEIGHT = 110;
const SLEEP_TICK_STEPS_MIN = [60, 120, 240, 480];
const MAX_RECOVERY_SCORE = 100;

function formatSleep(sleepMin) {
  return sleepMin === null ? MISSING_VALUE : formatClockMinutes(sleepMin);
}

function listHrvItems(series, index) {
  if (!series)
    return [
      { label: 'Normal range', value: MISSING_VALUE },
      { label: 'Type', value: MISSING_VALUE },
    ];
  const { kind, lowerValues, upperValues } = series;
  const normalRange =
    lowerValues[index] === null
      ? 'Calibrating'
      : `${formatNumber(lowerValues[index])}–${formatNumber(upperValues[index])}`;
  return [
    { label: 'Normal range', value: normalRange },
    { label: 'Type', value: HRV_KINDS[kind].label, color: HRV_KINDS[kind].color },
  ];
}

/** Each kind of HRV has its own line and normal range, because the kinds are not comparable. */
function buildHrvMetric(hrvSeries, dates) {
  const findSeries = (index) => hrvSeries.find(({ values }) => values[index] !== null);
  const series = hrvSeries.flatMap(({ kind, values, lowerValues, upperValues }) => [
    { type: 'range', values: upperValues, lowerValues, color: HRV_KINDS[kind].color },
    { values, color: HRV_KINDS[kind].color, strokeWidth: 1.5 },
  ]);
  return {
    label: 'HRV',
    name: 'HRV',
    unit: 'ms',
    glossaryKey: 'hrv',
    values: dates.map((_, index) => findSeries(index)?.values[index] ?? null),
    formatValue: formatNumber,
    listItems: (index) => listHrvItems(findSeries(index), index),
    panels: [{ height: PANEL_HEIGHT, series }],
  };
}

function buildMetric({ values, color, type = 'line', panel, formatValue = formatNumber, ...metric }) {
  const average = { label: 'Average', value: formatValue(computePresentMean(values)), unit: metric.unit };
  return {
    ...metric,
    values,
    formatValue,
    listItems: () => [average],
    panels: [{ height: PANEL_HEIGHT, series: [{ type, values, color, strokeWidth: 1.5 }], ...panel }],
  };
}

/** Lists the metrics that have a value on one of `dates`. */
export function listRecoveryMetrics({ hrvSeries, sleepMin, restingHr, recoveryScore }, dates) {
  return [
    buildHrvMetric(hrvSeries, dates),
    buildMetric({
      label: 'Sleep',
      name: 'Sleep',
      unit: 'h',
      values: sleepMin,
      color: 'atl',
      type: 'area',
      formatValue: formatSleep,
      panel: { tickSteps: SLEEP_TICK_STEPS_MIN, formatTick: formatSleep, includedValues: [FULL_SLEEP_MIN] },
    }),
    buildMetric({
      label: 'Rest HR',
      name: 'Resting heart rate',
      unit: 'bpm',
      values: restingHr,
      color: 'heartRate',
    }),
    buildMetric({
      label: 'Score',
      name: 'Recovery score',
      values: recoveryScore,
      color: 'statusSuccess',
      type: 'area',
      panel: { includedValues: [0, MAX_RECOVERY_SCORE] },
    }),
  ].filter(({ values }) => hasAnyValue(values));
}
