import { getUnit } from '../../utils/units';
import { NumberField } from './NumberField';

/** The field `weightKg`, typed in `units`. */
export function WeightField({ control, units, hint }) {
  const unit = getUnit('weight', units).label;
  return (
    <NumberField control={control} name="weightKg" label="Weight" unit={unit} hint={hint} allowsDecimals />
  );
}
