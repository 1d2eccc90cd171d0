import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createIosDatePicker } from './iosDatePicker';

const INITIAL_DATE = new Date(2027, 0, 11, 8, 0);

function renderPicker(props) {
  const { DateTimeInput } = createIosDatePicker(View);
  render(<DateTimeInput value={INITIAL_DATE} mode="datetime" accessibilityLabel="Start" {...props} />);
  return screen.getByLabelText('Start');
}

test("the compact picker follows the app's theme, not the system's", () => {
  const picker = renderPicker({ colorScheme: 'dark', accentColor: '#FF5C93' });
  expect(picker.props).toMatchObject({ display: 'compact', themeVariant: 'dark', accentColor: '#FF5C93' });
});

test('onChange receives the picked date without the native event', () => {
  const onChange = jest.fn();
  fireEvent(renderPicker({ onChange }), 'valueChange', { nativeEvent: {} }, new Date(2027, 0, 9, 17, 30));
  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 9, 17, 30)]]);
});
