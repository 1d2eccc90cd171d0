import { useController } from 'react-hook-form';
import { Field } from './Field';
import { Input } from './Input';

/**
 * A labelled Input bound to the field `name` of a react-hook-form `control`. Its value is a string.
 * The fields in `dependentNames` are revalidated with it.
 */
export function TextField({ control, name, label, hint, dependentNames, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: dependentNames } });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? inputProps.unit}
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
