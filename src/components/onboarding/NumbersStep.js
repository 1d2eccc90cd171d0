import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ftpField, maxHrField, parsePreviewValue, thresholdHrField } from '../../forms/athleteFields';
import { SPACING } from '../../theme/layout';
import { Button } from '../Button';
import { Field } from '../form/Field';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';
import { WeightField } from '../form/WeightField';
import { FormContent } from '../layout/FormContent';
import { StartingFitnessCard } from '../settings/StartingFitnessCard';
import { UnitsControl } from '../settings/UnitsControl';
import { ZoneTable } from '../settings/ZoneTable';
import { StepIntro } from './StepIntro';
import { ThresholdHrHelp } from './ThresholdHrHelp';

export function NumbersStep({ form, onContinue }) {
  const {
    control,
    setValue,
    trigger,
    formState: { isSubmitted },
  } = form;
  const inputs = useWatch({ control });
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [isStartingFitnessOpen, setIsStartingFitnessOpen] = useState(inputs.startingWeeklyHours !== '');
  const ftpW = parsePreviewValue(ftpField, inputs.ftpW);

  /** Sets inputs that are not typed. Once errors are showing, they are brought up to date. */
  function setInputs(valuesByName) {
    for (const [name, value] of Object.entries(valuesByName)) setValue(name, String(value));
    if (isSubmitted) trigger();
  }

  function applyEstimate(heartRates) {
    setInputs(heartRates);
    setIsHelpOpen(false);
  }

  return (
    <FormContent footer={<Button label="Continue" onPress={form.handleSubmit(onContinue)} />}>
      <StepIntro
        title="Your numbers"
        message="They set your zones and training stress. You can change them at any time."
      />
      <FieldRow>
        <NumberField control={control} name="ftpW" label="FTP (optional)" unit="W" />
        <WeightField control={control} units={inputs.units} />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="thresholdHr"
          label="Threshold HR"
          unit="bpm"
          dependentNames={['maxHr']}
        />
        <NumberField control={control} name="maxHr" label="Max HR" unit="bpm" />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="restingHr" label="Resting HR" unit="bpm" />
        <Field label="Units">
          <UnitsControl isCompact value={inputs.units} onChange={(units) => setInputs({ units })} />
        </Field>
      </FieldRow>
      {isHelpOpen ? (
        <ThresholdHrHelp
          maxHr={parsePreviewValue(maxHrField, inputs.maxHr)}
          onEstimate={applyEstimate}
          onClose={() => setIsHelpOpen(false)}
        />
      ) : (
        <Button
          variant="link"
          label="Don’t know your threshold HR?"
          style={styles.link}
          onPress={() => setIsHelpOpen(true)}
        />
      )}
      <ZoneTable
        kind="hr"
        title="Your heart-rate zones"
        thresholdValue={parsePreviewValue(thresholdHrField, inputs.thresholdHr)}
        emptyMessage="Enter your threshold HR to see your five zones."
      />
      {ftpW !== null && <ZoneTable kind="power" title="Your power zones" thresholdValue={ftpW} />}
      {isStartingFitnessOpen ? (
        <StartingFitnessCard control={control} />
      ) : (
        <Button
          variant="link"
          label="Already training? Set a starting fitness"
          style={styles.link}
          onPress={() => setIsStartingFitnessOpen(true)}
        />
      )}
    </FormContent>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
