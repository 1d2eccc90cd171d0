import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../AppText';
import { Chart } from './Chart';

const VALUES = [10, 20, 30];

function renderChart({ formatTick, defaultIndex = 2 } = {}) {
  render(
    <GestureHandlerRootView>
      <Chart
        label="Power chart"
        xAxis={{ values: [0, 1, 2], ticks: [] }}
        panels={[{ height: 100, series: [{ type: 'area', values: VALUES, color: 'power' }], formatTick }]}
        defaultIndex={defaultIndex}
        renderReadout={(index) => <AppText>{`${VALUES[index]} W`}</AppText>}
        describePoint={(index) => `${VALUES[index]} watts`}
      />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 300 } } });
}

function stepCursor(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('the decrement action moves the readout and the spoken value to the previous point', () => {
  renderChart();
  stepCursor('decrement');
  expect(screen.getByText('20 W')).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '20 watts' });
});

test('the cursor stops at the last point', () => {
  renderChart();
  stepCursor('increment');
  expect(screen.getByText('30 W')).toBeOnTheScreen();
});

test('moving the cursor does not recompute the plot', () => {
  const formatTick = jest.fn(String);
  renderChart({ formatTick });
  expect(formatTick).toHaveBeenCalled();
  formatTick.mockClear();
  stepCursor('decrement');
  expect(formatTick).not.toHaveBeenCalled();
});
