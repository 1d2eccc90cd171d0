import { useMemo } from 'react';
import { View } from 'react-native';
import { formatSignedNumber } from '../../utils/formatNumbers';
import { Chart } from '../charts/Chart';
import { ComparisonHeader, ComparisonRow } from './ComparisonRow';
import { describeRecord, formatEffortDuration } from './formatEfforts';
import { NEW_BEST_STYLES } from './newBestStyles';

const PLOT_HEIGHT = 140;
const DEFAULT_DURATION_SEC = 300;
const TICKS = [5, 15, 60, 300, 1200, 3600].map((value) => ({ value, label: formatEffortDuration(value) }));

function buildPanel(comparison) {
  const listValues = (selectRecord) => comparison.map((row) => selectRecord(row)?.value ?? null);
  const markSeries = Object.entries(NEW_BEST_STYLES).map(([newBest, { color }]) => ({
    type: 'dots',
    color,
    values: listValues((row) => (row.newBest === newBest ? row.current : null)),
    hasCursorDot: false,
  }));
  return {
    height: PLOT_HEIGHT,
    includedValues: [0],
    series: [
      {
        values: listValues((row) => row.reference),
        color: 'onSurfaceTertiary',
        isDashed: true,
        strokeWidth: 1.5,
      },
      { type: 'area', values: listValues((row) => row.current), color: 'power' },
      ...markSeries,
    ],
  };
}

/** Formats how far the current record is from its reference, as "−4%". */
function formatDifference({ current, reference }) {
  if (!current || !reference) return 'Best effort';
  return `${formatSignedNumber((current.value / reference.value - 1) * 100)}%`;
}

/** Plots the current and the reference records of `comparison` over a logarithmic axis of duration. */
export function PowerCurveChart({ comparison, measure, columns }) {
  const panels = useMemo(() => [buildPanel(comparison)], [comparison]);
  const xAxis = useMemo(
    () => ({ values: comparison.map(({ target }) => target), ticks: TICKS, isLogarithmic: true }),
    [comparison],
  );

  function describePoint(index) {
    const { target, current, reference } = comparison[index];
    return [
      formatEffortDuration(target),
      `${columns.currentLabel} ${describeRecord(current, measure)}`,
      `${columns.referenceLabel} ${describeRecord(reference, measure)}`,
    ].join(', ');
  }

  function renderReadout(index) {
    const row = comparison[index];
    return (
      <View>
        <ComparisonHeader title="Duration" columns={columns} currentColor="power" />
        <ComparisonRow
          targetLabel={formatEffortDuration(row.target)}
          row={row}
          measure={measure}
          columns={columns}
          currentCaption={formatDifference(row)}
          currentColor="power"
        />
      </View>
    );
  }

  return (
    <Chart
      label={`Power curve: ${columns.currentLabel} against ${columns.referenceLabel}`}
      xAxis={xAxis}
      panels={panels}
      defaultIndex={comparison.findLastIndex(({ target }) => target <= DEFAULT_DURATION_SEC)}
      renderReadout={renderReadout}
      describePoint={describePoint}
    />
  );
}
