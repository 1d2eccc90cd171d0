// Turns series into shapes: `{ path, color, paint }`, where `path` is an SVG path in points and `paint`
// is 'stroke', 'fill' or 'gradient'.
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';

const DEFAULT_STROKE_WIDTH = 2;
const DOT_RADIUS = 2.5;
const RANGE_OPACITY = 0.16;
const BAR = { widthRatio: 0.7, maxWidth: 28, radius: 3, segmentGap: 1 };

export function computeBarWidth(columnWidth) {
  return Math.min(columnWidth * BAR.widthRatio, BAR.maxWidth);
}

/** Skia takes longer to parse a number with many digits. */
function roundLength(length) {
  return Math.round(length * 100) / 100;
}

function buildDotPath(x, y, radius) {
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${roundLength(x - radius)},${roundLength(y)}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

function buildRoundedRectPath(left, top, width, height) {
  const radius = roundLength(Math.min(BAR.radius, width / 4, height / 4));
  const arc = `a${radius},${radius} 0 0 1`;
  const innerWidth = roundLength(width - 2 * radius);
  const innerHeight = roundLength(height - 2 * radius);
  return (
    `M${roundLength(left + radius)},${roundLength(top)}` +
    `h${innerWidth}${arc} ${radius},${radius}v${innerHeight}` +
    `${arc} ${-radius},${radius}h${-innerWidth}${arc} ${-radius},${-radius}` +
    `v${-innerHeight}${arc} ${radius},${-radius}Z`
  );
}

/** Returns the shapes of a series of any type but 'bar', drawn through its `indexes`. */
export function buildSeriesShapes(series, { getX, yScale, bottom }) {
  const { type = 'line', values, lowerValues, indexes, color, isDashed, opacity } = series;
  const isDefined = (index) => index !== undefined && values[index] !== null;
  const getY = (index) => yScale(values[index]);
  const buildArea = (getBaseY) => area(getX, getBaseY, getY).defined(isDefined).digits(1)(indexes);
  const buildDots = (dotIndexes) => ({
    paint: 'fill',
    color,
    opacity,
    path: dotIndexes.map((index) => buildDotPath(getX(index), getY(index), DOT_RADIUS)).join(''),
  });

  if (type === 'dots') return [buildDots(indexes.filter(isDefined))];
  if (type === 'range') {
    const path = buildArea((index) => yScale(lowerValues[index]));
    return [{ paint: 'fill', color, opacity: RANGE_OPACITY, path }];
  }

  const curve = type === 'step' ? curveStepAfter : curveLinear;
  const path = line(getX, getY).defined(isDefined).curve(curve).digits(1)(indexes);
  const strokeWidth = series.strokeWidth ?? DEFAULT_STROKE_WIDTH;
  // A value between two gaps has no line segment, so it is drawn as a dot.
  const isolatedIndexes = indexes.filter(
    (index, offset) => isDefined(index) && !isDefined(indexes[offset - 1]) && !isDefined(indexes[offset + 1]),
  );
  return [
    ...(type === 'area' ? [{ paint: 'gradient', color, path: buildArea(bottom) }] : []),
    { paint: 'stroke', color, opacity, strokeWidth, isDashed, path },
    buildDots(isolatedIndexes),
  ];
}

/** Returns one shape for each of `barSeries`. Each bar starts where that of the previous series ends. */
export function buildBarShapes(barSeries, { getX, yScale, barWidth }) {
  const totals = [];
  return barSeries.map(({ values, color, opacity }) => {
    const paths = values.map((value, index) => {
      if (!value) return '';
      const base = totals[index] ?? 0;
      totals[index] = base + value;
      const [baseY, endY] = [yScale(base), yScale(base + value)];
      const height = Math.max(Math.abs(endY - baseY) - (base === 0 ? 0 : BAR.segmentGap), 1);
      return buildRoundedRectPath(getX(index) - barWidth / 2, Math.min(baseY, endY), barWidth, height);
    });
    return { paint: 'fill', color, opacity, path: paths.join('') };
  });
}
