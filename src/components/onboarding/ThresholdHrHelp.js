import { useState } from 'react';
import { ageField } from '../../forms/onboardingForm';
import {
  estimateMaxHr,
  estimateThresholdHr,
  THRESHOLD_PERCENT_OF_MAX_HR,
} from '../../metrics/heartRateEstimates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Field } from '../form/Field';
import { Input } from '../form/Input';

/**
 * Explains threshold HR and estimates it from `maxHr`, or from the athlete's age when that is null.
 * `onEstimate` receives `{ thresholdHr, maxHr }`.
 */
export function ThresholdHrHelp({ maxHr, onEstimate, onClose }) {
  const [ageText, setAgeText] = useState('');
  const [ageError, setAgeError] = useState(null);

  function applyMaxHr(value) {
    onEstimate({ maxHr: value, thresholdHr: estimateThresholdHr(value) });
  }

  function applyAge() {
    const { data: ageYears, error } = ageField.safeParse(ageText);
    if (error) setAgeError(error.issues[0].message);
    else applyMaxHr(estimateMaxHr(ageYears));
  }

  return (
    <Card>
      <CardHeader icon="help-circle-outline" title="Finding your threshold HR" />
      <AppText color="onSurfaceSecondary">
        It’s the heart rate you can hold for about an hour. To measure it, take your average over the last 20
        minutes of a 30-minute all-out effort.
      </AppText>
      <AppText color="onSurfaceSecondary">
        {`Until then, ${THRESHOLD_PERCENT_OF_MAX_HR}% of your max HR is a fair estimate.`}
      </AppText>
      {maxHr ? (
        <Button
          variant="secondary"
          label={`Use ${estimateThresholdHr(maxHr)} bpm`}
          onPress={() => applyMaxHr(maxHr)}
        />
      ) : (
        <>
          <Field label="Age" hint="Only used to estimate your max HR. It isn’t saved." error={ageError}>
            <Input
              aria-label="Age"
              inputMode="numeric"
              unit="years"
              value={ageText}
              hasError={Boolean(ageError)}
              onChangeText={setAgeText}
            />
          </Field>
          <Button variant="secondary" label="Estimate from my age" onPress={applyAge} />
        </>
      )}
      <Button variant="link" label="Close" onPress={onClose} />
    </Card>
  );
}
