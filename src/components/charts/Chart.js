import { useMemo } from 'react';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { ChartCanvas } from './ChartCanvas';
import { ChartInspector } from './ChartInspector';
import { ChartLabels } from './ChartLabels';
import { computeChartHeight, computeChartLayout } from './layout';

/**
 * A readout above stacked panels that share one x-axis and one cursor. Render it inside a Card, and
 * memoise `xAxis` (see axes.js) and `panels`: the paths are rebuilt when either changes.
 *
 * - `label` is the spoken summary, and `describePoint(index)` the spoken value at the cursor.
 * - `renderReadout(index)` renders the values at the cursor. Before the first touch, `index` is
 *   `defaultIndex`, or null without one.
 *
 * A panel is `{ height, series }`, and optionally:
 * - `title`, a `{ text, color }` above the panel;
 * - `formatTick(value)` and `isInverted` (low values on top);
 * - `includedValues`, which the y-axis must span, and `fitsValues`, which ends it at the values, not at a tick;
 * - `tickSteps`, the ascending round intervals to choose from, or fixed `ticks`;
 * - `bands`, each `{ from, to, color, label, labelEdge }`. A missing bound is the edge of the panel.
 *
 * A series is `{ type, values, color }`, and optionally `strokeWidth`, `opacity`, `isDashed` and
 * `hasCursorDot`. `values` has a number or null (a gap) for each x value; long series are downsampled.
 * `type` is 'line' (the default), 'area', 'step', 'dots', 'bar' (stacked, on evenly spaced x values) or
 * 'range' (filled down to its `lowerValues`). `color` is a palette token or a literal colour.
 */
export function Chart({ xAxis, panels, ...inspectorProps }) {
  const [width, onLayout] = useLayoutWidth();
  const layout = useMemo(
    () => (width > 0 ? computeChartLayout(xAxis, panels, width) : null),
    [xAxis, panels, width],
  );
  return (
    <ChartInspector
      {...inspectorProps}
      xValues={xAxis.values}
      layout={layout}
      height={computeChartHeight(panels)}
      onLayout={onLayout}
    >
      {layout && <ChartCanvas layout={layout} />}
      {layout && <ChartLabels layout={layout} />}
    </ChartInspector>
  );
}
