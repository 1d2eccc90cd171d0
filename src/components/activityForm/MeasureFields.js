import { getUnit } from '../../utils/units';
import { DurationField } from '../form/DurationField';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';

/** The typed measures of a manual entry. */
export function MeasureFields({ control, sport, units }) {
  return (
    <>
      <DurationField control={control} name="duration" label="Duration" />
      <NumberField
        control={control}
        name="distance"
        label="Distance"
        unit={getUnit('distance', units, sport).label}
        allowsDecimals={sport !== 'swim'}
      />
      <FieldRow>
        <NumberField control={control} name="avgHr" label="Average HR" unit="bpm" />
        <NumberField control={control} name="avgPower" label="Average power" unit="W" />
      </FieldRow>
    </>
  );
}
