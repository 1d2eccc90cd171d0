import { fireEvent, render, screen } from '@testing-library/react-native';

import { createAndroidDatePicker } from './androidDatePicker';

const INITIAL_DATE = new Date(2027, 0, 11, 8, 0);
const PICKED_DAY = new Date(2027, 0, 9, 8, 0);
const PICKED_DAY_AND_TIME = new Date(2027, 0, 9, 17, 30);

function pressInput(mode) {
  const dialogs = [];
  const onChange = jest.fn();
  const { DateTimeInput } = createAndroidDatePicker({ open: (options) => dialogs.push(options) });
  render(
    <DateTimeInput
      value={INITIAL_DATE}
      mode={mode}
      maximumDate={INITIAL_DATE}
      onChange={onChange}
      accessibilityLabel="Start"
      displayText="11 Jan 2027"
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start', value: { text: '11 Jan 2027' } }));
  return { dialogs, onChange };
}

test('a press opens the date dialog at value, limited by maximumDate', () => {
  const { dialogs } = pressInput('date');
  expect(dialogs).toMatchObject([{ mode: 'date', value: INITIAL_DATE, maximumDate: INITIAL_DATE }]);
});

test('date mode reports the picked day and opens no time dialog', () => {
  const { dialogs, onChange } = pressInput('date');
  dialogs[0].onValueChange({}, PICKED_DAY);
  expect(onChange.mock.calls).toEqual([[PICKED_DAY]]);
  expect(dialogs).toHaveLength(1);
});

test('datetime mode opens the time dialog on the picked day', () => {
  const { dialogs } = pressInput('datetime');
  dialogs[0].onValueChange({}, PICKED_DAY);
  expect(dialogs[1]).toMatchObject({ mode: 'time', value: PICKED_DAY });
});

test('datetime mode reports once, after the time is picked', () => {
  const { dialogs, onChange } = pressInput('datetime');
  dialogs[0].onValueChange({}, PICKED_DAY);
  dialogs[1].onValueChange({}, PICKED_DAY_AND_TIME);
  expect(onChange.mock.calls).toEqual([[PICKED_DAY_AND_TIME]]);
});
