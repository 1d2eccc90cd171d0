import { useController } from 'react-hook-form';
import { useServiceContext } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';
import { FONTS } from '../../theme/typography';
import { toLocalDate } from '../../utils/dates';
import { formatDate, formatTime } from '../../utils/formatDates';
import { Field } from './Field';
import { InputFrame } from './InputFrame';

/** The platform's picker, bound to a form field whose value is a Date. `mode` is 'date' or 'datetime'. */
export function DateField({ control, name, label, hint, mode = 'date', minimumDate, maximumDate }) {
  const { DateTimeInput } = useServiceContext().datePicker;
  const { colors, scheme } = useTheme();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const dateText = formatDate(toLocalDate(value), 'shortWithYear');
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <InputFrame hasError={Boolean(error)}>
        <DateTimeInput
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          accessibilityLabel={label}
          displayText={mode === 'date' ? dateText : `${dateText}, ${formatTime(value)}`}
          colorScheme={scheme}
          accentColor={colors.tint}
          textStyle={{ fontFamily: FONTS.medium, fontSize: 16, color: colors.onSurface }}
        />
      </InputFrame>
    </Field>
  );
}
