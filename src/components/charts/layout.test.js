import { listDates } from '../../utils/dates';
import { createDateAxis, findNearestIndex } from './axes';
import { computeChartLayout } from './layout';

// The width inside a card on a 320 pt phone.
const WIDTH = 254;

function layOutPanel(panel) {
  const xAxis = { values: panel.series[0].values.map((_, index) => index), ticks: [] };
  return computeChartLayout(xAxis, [{ height: 100, ...panel }], WIDTH).panels[0];
}

function listTickLabels(panel) {
  return layOutPanel(panel).ticks.map(({ label }) => label);
}

function listDateLabels(fromDate, toDate) {
  const { xLabels } = computeChartLayout(createDateAxis(listDates(fromDate, toDate)), [], WIDTH);
  return xLabels.map(({ label }) => label);
}

test('round ticks enclose the values', () => {
  expect(listTickLabels({ series: [{ values: [43, 91] }] })).toEqual(['40', '60', '80', '100']);
});

test('an axis that fits its values keeps the ticks between them', () => {
  expect(listTickLabels({ series: [{ values: [43, 91] }], fitsValues: true })).toEqual(['60', '80']);
});

test('a constant series lies between two ticks', () => {
  expect(listTickLabels({ series: [{ values: [50, 50] }] })).toEqual(['49', '50', '51']);
});

test('the axis of stacked bars runs from 0 to their total', () => {
  const series = [
    { type: 'bar', values: [250] },
    { type: 'bar', values: [130] },
  ];
  expect(listTickLabels({ series })).toEqual(['0', '100', '200', '300', '400']);
});

test('an inverted panel has its lowest value on top', () => {
  const { yScale, top } = layOutPanel({ series: [{ values: [240, 300] }], isInverted: true });
  expect(yScale(240)).toBe(top);
});

test('a title moves its panel down by one line', () => {
  const series = [{ values: [1, 2] }];
  expect(layOutPanel({ series, title: { text: 'Power' } }).top - layOutPanel({ series }).top).toBe(18);
});

test('a null value breaks the line', () => {
  const [{ path }] = layOutPanel({ series: [{ values: [1, 2, null, 3, 4] }] }).shapes;
  expect(path.match(/M/g)).toHaveLength(2);
});

test('a single value is drawn as a dot', () => {
  const { shapes } = layOutPanel({ series: [{ values: [null, 5, null] }] });
  expect(shapes.filter(({ paint }) => paint === 'fill')).toHaveLength(1);
});

test('a series without values draws nothing', () => {
  expect(layOutPanel({ series: [{ type: 'area', values: [null, null] }] })).toMatchObject({
    shapes: [],
    ticks: [],
  });
});

test('a short period is labelled with the Mondays that fit', () => {
  expect(listDateLabels('2026-12-02', '2027-01-12')).toEqual(['7 Dec', '21 Dec', '4 Jan']);
});

test('a year is labelled with the months that fit', () => {
  expect(listDateLabels('2026-01-13', '2027-01-12')).toEqual(['Feb', 'Apr', 'Jun', 'Aug', 'Oct', 'Dec']);
});

test.each([
  [-5, 0],
  [14, 1],
  [26, 2],
  [99, 2],
])('findNearestIndex maps %p to index %p', (target, expectedIndex) => {
  expect(findNearestIndex([0, 10, 40], target)).toBe(expectedIndex);
});
