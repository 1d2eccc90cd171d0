import { useController } from 'react-hook-form';
import { DateInput } from './DateInput';
import { Field } from './Field';

/** A labelled DateInput, bound to a form field whose value is a Date. */
export function DateField({ control, name, label, hint, ...inputProps }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <DateInput label={label} value={value} hasError={Boolean(error)} onChange={onChange} {...inputProps} />
    </Field>
  );
}
