import { useController } from 'react-hook-form';
import { EFFORT_DESCRIPTIONS } from '../../constants/effort';
import { EffortScale } from '../activities/EffortScale';
import { Field } from '../form/Field';

/** The form's RPE. A second tap on the selected number clears it. */
export function EffortField({ control }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'rpe' });
  return (
    <Field
      label="Effort (RPE)"
      hint={
        value ? `${EFFORT_DESCRIPTIONS[value - 1]}. Tap again to clear.` : '1 is very easy and 10 is all out.'
      }
      error={error?.message}
    >
      <EffortScale
        value={value}
        hasError={Boolean(error)}
        onSelect={(rpe) => onChange(rpe === value ? null : rpe)}
      />
    </Field>
  );
}
