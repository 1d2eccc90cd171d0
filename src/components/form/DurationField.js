import { useController } from 'react-hook-form';
import { Field } from './Field';
import { FieldRow } from './FieldRow';
import { Input } from './Input';

const PART_UNITS = { hours: 'h', minutes: 'min', seconds: 's' };

/** One input for each part of a duration or pace. The value comes from formatDurationInput. */
export function DurationField({ control, name, label, hint }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <FieldRow>
        {Object.keys(value).map((part, partIndex) => (
          <Input
            key={part}
            ref={partIndex === 0 ? ref : undefined}
            aria-label={`${label}, ${part}`}
            inputMode="numeric"
            unit={PART_UNITS[part]}
            value={value[part]}
            hasError={Boolean(error)}
            onChangeText={(text) => onChange({ ...value, [part]: text })}
            onBlur={onBlur}
          />
        ))}
      </FieldRow>
    </Field>
  );
}
