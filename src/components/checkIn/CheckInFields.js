import { SEC_PER_MIN } from '../../constants/time';
import { formatHoursAndMinutes, formatMeasure, formatNumber, measureWeight } from '../../utils/formatNumbers';
import { DurationField } from '../form/DurationField';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';
import { WeightField } from '../form/WeightField';

function formatHint(value, formatValue) {
  return value === null ? 'Nothing synced' : `Synced: ${formatValue(value)}`;
}

/** The inputs of a check-in, each with the day's `synced` value as its hint. */
export function CheckInFields({ control, synced, units }) {
  return (
    <>
      <FieldRow>
        <NumberField
          control={control}
          name="hrvMs"
          label="HRV"
          unit="ms"
          allowsDecimals
          hint={formatHint(synced.hrvMs, (hrvMs) => `${formatNumber(hrvMs)} ms`)}
        />
        <NumberField
          control={control}
          name="restingHr"
          label="Resting HR"
          unit="bpm"
          hint={formatHint(synced.restingHr, (restingHr) => `${restingHr} bpm`)}
        />
      </FieldRow>
      <DurationField
        control={control}
        name="sleepMin"
        label="Sleep"
        hint={formatHint(synced.sleepMin, (sleepMin) => formatHoursAndMinutes(sleepMin * SEC_PER_MIN))}
      />
      <WeightField
        control={control}
        units={units}
        hint={formatHint(synced.weightKg, (weightKg) => formatMeasure(measureWeight(weightKg, units)))}
      />
    </>
  );
}
