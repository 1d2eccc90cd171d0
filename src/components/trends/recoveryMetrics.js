// The metrics of the recovery card. Each has its daily `values`, its chart `panels` and its readout.
import { FULL_SLEEP_MIN } from '../../metrics/recovery';
import { computePresentMean, hasAnyValue, MIN_NORMAL_RANGE_COUNT } from '../../metrics/trends';
import { formatClockMinutes, formatNumber, MISSING_VALUE } from '../../utils/formatNumbers';

const HRV_KINDS = {
  sdnn: { label: 'SDNN', color: 'statusSuccess' },
  rmssd: { label: 'RMSSD', color: 'ctl' },
  typed: { label: 'Typed', color: 'atl' },
};
const PANEL_HEIGHT = 110;
const SLEEP_TICK_STEPS_MIN = [60, 120, 240, 480];
const MAX_RECOVERY_SCORE = 100;

function formatSleep(sleepMin) {
  return sleepMin === null ? MISSING_VALUE : formatClockMinutes(sleepMin);
}

/** The daily values are faint, under their 7-day mean. */
function buildLines({ values, weeklyMeans }, color) {
  return [
    { values, color, strokeWidth: 1, opacity: 0.5 },
    { values: weeklyMeans, color, strokeWidth: 2.25, hasCursorDot: false },
  ];
}

function buildNormalRangeItem(series, index) {
  if (!series) return { label: 'Normal range', value: MISSING_VALUE };
  const { label, color } = HRV_KINDS[series.kind];
  const [lowerMs, upperMs] = [series.lowerValues[index], series.upperValues[index]];
  return {
    label: `${label} normal range`,
    color,
    ...(lowerMs === null
      ? { value: `Needs ${MIN_NORMAL_RANGE_COUNT} earlier days` }
      : { value: `${formatNumber(lowerMs)}–${formatNumber(upperMs)}`, unit: 'ms' }),
  };
}

/** Each kind of HRV has its own lines and normal range, because the kinds are not comparable. */
function buildHrvMetric(hrvSeries, dates) {
  const findSeries = (index) => hrvSeries.find(({ values }) => values[index] !== null);
  const series = hrvSeries.flatMap(({ kind, lowerValues, upperValues, ...dailySeries }) => [
    { type: 'range', values: upperValues, lowerValues, color: HRV_KINDS[kind].color },
    ...buildLines(dailySeries, HRV_KINDS[kind].color),
  ]);
  return {
    label: 'HRV',
    name: 'HRV',
    unit: 'ms',
    glossaryKey: 'hrv',
    values: dates.map((_, index) => findSeries(index)?.values[index] ?? null),
    formatValue: formatNumber,
    listItems: (index) => [buildNormalRangeItem(findSeries(index), index)],
    panels: [{ height: PANEL_HEIGHT, series }],
  };
}

function buildMetric(dailySeries, { color, panel, formatValue = formatNumber, ...metric }) {
  const { values, weeklyMeans } = dailySeries;
  const { unit } = metric;
  const average = { label: 'Average', value: formatValue(computePresentMean(values)), unit };
  return {
    ...metric,
    values,
    formatValue,
    listItems: (index) => [{ label: '7 days', value: formatValue(weeklyMeans[index]), unit, color }, average],
    panels: [{ height: PANEL_HEIGHT, series: buildLines(dailySeries, color), ...panel }],
  };
}

/** Lists the metrics that have a value on one of `dates`. */
export function listRecoveryMetrics({ hrvSeries, sleepMin, restingHr, recoveryScore }, dates) {
  return [
    buildHrvMetric(hrvSeries, dates),
    buildMetric(sleepMin, {
      label: 'Sleep',
      name: 'Sleep',
      unit: 'h',
      color: 'atl',
      formatValue: formatSleep,
      panel: { tickSteps: SLEEP_TICK_STEPS_MIN, formatTick: formatSleep, includedValues: [FULL_SLEEP_MIN] },
    }),
    buildMetric(restingHr, { label: 'Rest HR', name: 'Resting heart rate', unit: 'bpm', color: 'heartRate' }),
    buildMetric(recoveryScore, {
      label: 'Score',
      name: 'Recovery score',
      color: 'statusSuccess',
      panel: { includedValues: [0, MAX_RECOVERY_SCORE] },
    }),
  ].filter(({ values }) => hasAnyValue(values));
}
