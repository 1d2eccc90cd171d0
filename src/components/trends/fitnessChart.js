// The data of the fitness chart: the recorded days of the range, then the planned days up to a race.
import { HIGH_FATIGUE_TSB } from '../../metrics/dailyLoad';
import { RACE_TSB } from '../../metrics/racePlan';
import { formatSignedNumber } from '../../utils/formatNumbers';

const MIN_DAY_COUNT = 14;
const LOAD_SERIES = [
  { metric: 'atl', type: 'line', strokeWidth: 1.25 },
  { metric: 'ctl', type: 'area', strokeWidth: 2.5 },
];
const FORM_SERIES = { metric: 'tsb', type: 'line', strokeWidth: 1.5 };
const FORM_PANEL_HEIGHT = 104;
const BAND_LABEL_HEIGHT = 18;

/** The y-axis extends past `tsbValues` by the height of a band's label, so that the line never crosses one. */
function buildFormPanel(tsbValues, series) {
  const spannedValues = [...tsbValues.filter((tsb) => tsb !== null), HIGH_FATIGUE_TSB, RACE_TSB.min];
  const [minTsb, maxTsb] = [Math.min(...spannedValues), Math.max(...spannedValues)];
  const tsbPerPoint = (maxTsb - minTsb) / (FORM_PANEL_HEIGHT - 2 * BAND_LABEL_HEIGHT);
  const margin = BAND_LABEL_HEIGHT * tsbPerPoint;
  return {
    height: FORM_PANEL_HEIGHT,
    series,
    includedValues: [minTsb - margin, maxTsb + margin],
    ticks: [HIGH_FATIGUE_TSB, 0],
    formatTick: formatSignedNumber,
    bands: [
      { from: RACE_TSB.min, color: 'statusSuccess', label: 'Fresh' },
      { to: HIGH_FATIGUE_TSB, color: 'statusError', label: 'High fatigue', labelEdge: 'bottom' },
    ],
  };
}

/** Drops the days before the first activity, so that a short history still fills the chart. */
function trimToHistory({ dates, load }) {
  const firstIndex = load.ctl.findIndex((ctl) => ctl !== null);
  const trim = (values) => values.slice(Math.min(firstIndex, dates.length - MIN_DAY_COUNT));
  return { dates: trim(dates), load: { ctl: trim(load.ctl), atl: trim(load.atl), tsb: trim(load.tsb) } };
}

/** Returns `{ dates, load, panels, lastRecordedIndex }`, in which `plannedDays` follow the recorded days. */
export function buildFitnessChart(trends, plannedDays) {
  const { dates, load } = trimToHistory(trends);
  const lastRecordedIndex = dates.length - 1;
  const appendPlan = (metric) => [...load[metric], ...plannedDays.map((day) => day[metric])];
  const fullLoad = { ctl: appendPlan('ctl'), atl: appendPlan('atl'), tsb: appendPlan('tsb') };

  function buildSeries({ metric, type, strokeWidth }) {
    const recorded = {
      type,
      strokeWidth,
      color: metric,
      values: [...load[metric], ...plannedDays.map(() => null)],
    };
    if (plannedDays.length === 0) return [recorded];
    // The dashed line starts on the last recorded value, so that the two lines join.
    const plannedValues = fullLoad[metric].map((value, index) => (index < lastRecordedIndex ? null : value));
    return [recorded, { strokeWidth, color: metric, values: plannedValues, isDashed: true }];
  }

  return {
    dates: [...dates, ...plannedDays.map(({ date }) => date)],
    load: fullLoad,
    lastRecordedIndex,
    panels: [
      { height: 116, series: LOAD_SERIES.flatMap(buildSeries) },
      buildFormPanel(fullLoad.tsb, buildSeries(FORM_SERIES)),
    ],
  };
}
