// Computes everything that a chart draws, in points from its top left corner.
import { scaleLinear, scaleLog } from 'd3-scale';
import { selectPeakIndexes } from '../../utils/downsample';
import { formatNumber } from '../../utils/formatNumbers';
import { clampValue, sumValues } from '../../utils/numbers';
import { buildBarShapes, buildSeriesShapes, computeBarWidth } from './shapes';
import { estimateLabelWidth, listRoundTicks, removeOverlappingLabels } from './ticks';

export const Y_AXIS_WIDTH = 36;
export const TITLE_HEIGHT = 18;
const X_AXIS_HEIGHT = 18;
// Padding above and below each panel for half a tick label.
const PANEL_PADDING = 9;
// Padding at both ends of a line for its stroke and dots.
const LINE_INSET = 3;
const MIN_TICK_SPACING = 22;
const BUCKETS_PER_POINT = 0.75;

const isBar = ({ type }) => type === 'bar';

function computeOuterHeight({ height, title }) {
  return height + 2 * PANEL_PADDING + (title ? TITLE_HEIGHT : 0);
}

export function computeChartHeight(panels) {
  return sumValues(panels.map(computeOuterHeight)) + X_AXIS_HEIGHT;
}

function listBarTotals(barSeries) {
  if (barSeries.length === 0) return [];
  const totals = barSeries[0].values.map((_, index) =>
    sumValues(barSeries.map(({ values }) => values[index] ?? 0)),
  );
  return [0, ...totals];
}

function listDrawnValues({ values, lowerValues, indexes }) {
  const columns = lowerValues ? [values, lowerValues] : [values];
  return columns.flatMap((column) => indexes.map((index) => column[index]));
}

/** Returns the `domain` and the tick values of a panel that draws `values`. */
function computeYAxis({ height, ticks, tickSteps, includedValues = [], fitsValues }, values) {
  const presentValues = [...values, ...includedValues].filter((value) => value !== null);
  if (presentValues.length === 0) return { domain: [0, 1], tickValues: [] };
  const extent = [Math.min(...presentValues), Math.max(...presentValues)];
  if (ticks) return { domain: extent, tickValues: ticks };
  const maxIntervalCount = Math.max(2, Math.floor(height / MIN_TICK_SPACING));
  const tickValues = listRoundTicks(...extent, maxIntervalCount, tickSteps);
  const innerTickValues = tickValues.filter((value) => value >= extent[0] && value <= extent[1]);
  if (fitsValues && innerTickValues.length >= 2) return { domain: extent, tickValues: innerTickValues };
  return { domain: [tickValues[0], tickValues.at(-1)], tickValues };
}

function layOutPanel(panel, top, { getX, plotWidth, barWidth }) {
  const { height, series, bands = [], isInverted, formatTick = formatNumber } = panel;
  const bottom = top + height;
  const barSeries = series.filter(isBar);
  const lineSeries = series
    .filter((item) => !isBar(item))
    .map((item) => ({
      ...item,
      indexes: selectPeakIndexes(item.values, Math.ceil(plotWidth * BUCKETS_PER_POINT)),
    }));
  const drawnValues = [...listBarTotals(barSeries), ...lineSeries.flatMap(listDrawnValues)];
  const { domain, tickValues } = computeYAxis(panel, drawnValues);
  const yScale = scaleLinear(domain, isInverted ? [top, bottom] : [bottom, top]).clamp(true);
  const geometry = { getX, yScale, bottom, barWidth };
  return {
    top,
    bottom,
    yScale,
    title: panel.title,
    cursorSeries: lineSeries.filter(({ type, hasCursorDot = type !== 'range' }) => hasCursorDot),
    ticks: tickValues.map((value) => ({ y: yScale(value), label: formatTick(value) })),
    bands: bands.map(({ from = domain[0], to = domain[1], ...band }) => ({
      ...band,
      top: Math.min(yScale(from), yScale(to)),
      height: Math.abs(yScale(from) - yScale(to)),
    })),
    shapes: [
      ...buildBarShapes(barSeries, geometry),
      ...lineSeries.flatMap((item) => buildSeriesShapes(item, geometry)),
    ].filter(({ path }) => path),
  };
}

function layOutXLabels(ticks, xScale, plotWidth) {
  const labels = ticks
    .filter(({ value }) => xScale(value) >= 0 && xScale(value) <= plotWidth)
    .map(({ value, label }) => {
      const width = estimateLabelWidth(label);
      return { label, width, left: clampValue(xScale(value) - width / 2, -LINE_INSET, plotWidth) };
    });
  return removeOverlappingLabels(labels);
}

export function computeChartLayout(xAxis, panels, width) {
  const { values, ticks, isLogarithmic } = xAxis;
  const plotWidth = width - Y_AXIS_WIDTH;
  const columnWidth = panels.some(({ series }) => series.some(isBar)) ? plotWidth / values.length : null;
  const inset = columnWidth === null ? LINE_INSET : columnWidth / 2;
  const createScale = isLogarithmic ? scaleLog : scaleLinear;
  const xScale = createScale([values[0], values.at(-1)], [inset, plotWidth - inset]);
  const getX = (index) => xScale(values[index]);
  const barWidth = columnWidth === null ? null : computeBarWidth(columnWidth);

  let plotHeight = 0;
  const panelLayouts = panels.map((panel) => {
    plotHeight += computeOuterHeight(panel);
    const top = plotHeight - PANEL_PADDING - panel.height;
    return layOutPanel(panel, top, { getX, plotWidth, barWidth });
  });
  // With one value the scale maps everything to the centre, so only that value's tick applies.
  const visibleTicks = values.length > 1 ? ticks : ticks.filter(({ value }) => value === values[0]);
  return {
    plotWidth,
    plotHeight,
    xScale,
    barWidth,
    panels: panelLayouts,
    xLabels: layOutXLabels(visibleTicks, xScale, plotWidth),
  };
}
