import { useServiceContext } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';
import { FONTS } from '../../theme/typography';
import { toLocalDate } from '../../utils/dates';
import { formatDate, formatTime } from '../../utils/formatDates';
import { InputFrame } from './InputFrame';

/** The platform's picker in a frame. `value` is a Date; `mode` is 'date' or 'datetime'. */
export function DateInput({ label, value, mode = 'date', hasError, ...pickerProps }) {
  const { DateTimeInput } = useServiceContext().datePicker;
  const { colors, scheme } = useTheme();
  const dateText = formatDate(toLocalDate(value), 'shortWithYear');
  return (
    <InputFrame hasError={hasError}>
      <DateTimeInput
        mode={mode}
        value={value}
        accessibilityLabel={label}
        displayText={mode === 'date' ? dateText : `${dateText}, ${formatTime(value)}`}
        colorScheme={scheme}
        accentColor={colors.tint}
        textStyle={{ fontFamily: FONTS.medium, fontSize: 16, color: colors.onSurface }}
        {...pickerProps}
      />
    </InputFrame>
  );
}
