import { useController } from 'react-hook-form';
import { TRAINING_SPORTS } from '../../constants/sports';
import { Field } from '../form/Field';
import { SportTiles } from '../SportTiles';

/** A multiple choice of sports, bound to the field `sports`. The value keeps the order of selection. */
export function SportsField({ control, label }) {
  const {
    field: { value: sports, onChange },
    fieldState: { error },
  } = useController({ control, name: 'sports' });

  function toggleSport(sport) {
    onChange(sports.includes(sport) ? sports.filter((other) => other !== sport) : [...sports, sport]);
  }

  return (
    <Field label={label} error={error?.message}>
      <SportTiles isMultiple sports={TRAINING_SPORTS} selectedSports={sports} onPress={toggleSport} />
    </Field>
  );
}
