import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { FormContent } from '../layout/FormContent';
import { HealthDataList } from '../settings/HealthDataList';
import { StepIntro } from './StepIntro';

/** `isStoreMissing` replaces the permission request with a notice. */
export function HealthStep({ storeName, isStoreMissing, isBusy, onConnect, onSkip }) {
  const footer = isStoreMissing ? (
    <Button label="Finish" isBusy={isBusy} onPress={onSkip} />
  ) : (
    <>
      <Button label="Connect health data" isBusy={isBusy} onPress={onConnect} />
      <Button variant="link" label="Skip for now" disabled={isBusy} onPress={onSkip} />
    </>
  );
  return (
    <FormContent footer={footer}>
      <IconBadge name="heart" size={64} />
      <StepIntro
        title="Add your recovery"
        message={`With ${storeName}, Formline knows each morning how ready you are to train. Without it, you can still import files and type your own values.`}
      />
      {isStoreMissing && (
        <Banner
          tone="info"
          title={`${storeName} isn’t available on this phone`}
          message="Settings shows what you can do about it."
        />
      )}
      <HealthDataList />
    </FormContent>
  );
}
