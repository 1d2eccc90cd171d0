import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../components/layout/Screen';
import { HealthStep } from '../components/onboarding/HealthStep';
import { NumbersStep } from '../components/onboarding/NumbersStep';
import { StepHeader } from '../components/onboarding/StepHeader';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';
import { HEALTH_PERMISSION } from '../constants/health';
import {
  buildOnboardingAnswers,
  NUMBERS_DEFAULTS,
  numbersSchema,
  SPORTS_DEFAULTS,
  sportsSchema,
} from '../forms/onboardingForm';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useHealthStatus, useRequestHealthPermission } from '../hooks/useHealth';
import { useCreateProfile } from '../hooks/useProfile';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useServiceContext } from '../hooks/useServices';

const STEPS = ['welcome', 'numbers', 'health'];

/** Both forms live here, so their inputs outlast the steps. The last step saves, which leads to Today. */
export function OnboardingScreen({ navigation }) {
  const [stepIndex, setStepIndex] = useState(0);
  const sportsForm = useSchemaForm(sportsSchema, SPORTS_DEFAULTS);
  const numbersForm = useSchemaForm(numbersSchema, NUMBERS_DEFAULTS);
  const { storeName } = useServiceContext().healthSource;
  const healthStatus = useHealthStatus();
  const permissionRequest = useRequestHealthPermission();
  const profileCreation = useCreateProfile();
  const isFocused = useIsFocused();
  const step = STEPS[stepIndex];

  function showStep(nextStepIndex) {
    Keyboard.dismiss();
    setStepIndex(nextStepIndex);
  }
  const showNextStep = () => showStep(stepIndex + 1);
  const showPreviousStep = () => showStep(stepIndex - 1);
  useAndroidBack(showPreviousStep, isFocused && stepIndex > 0);

  const saveAnswers = numbersForm.handleSubmit((numbers) =>
    profileCreation.mutate(buildOnboardingAnswers(sportsForm.getValues(), numbers)),
  );

  return (
    <Screen>
      <StepHeader stepIndex={stepIndex} stepCount={STEPS.length} onBack={showPreviousStep} />
      {step === 'welcome' && (
        <WelcomeStep
          form={sportsForm}
          onContinue={showNextStep}
          onOpenPrivacy={() => navigation.navigate('Privacy')}
        />
      )}
      {step === 'numbers' && <NumbersStep form={numbersForm} onContinue={showNextStep} />}
      {step === 'health' && (
        <HealthStep
          storeName={storeName}
          isStoreMissing={healthStatus.data?.permission === HEALTH_PERMISSION.unavailable}
          isBusy={permissionRequest.isPending || profileCreation.isPending || profileCreation.isSuccess}
          onConnect={() => permissionRequest.mutate(undefined, { onSettled: () => saveAnswers() })}
          onSkip={saveAnswers}
        />
      )}
    </Screen>
  );
}
