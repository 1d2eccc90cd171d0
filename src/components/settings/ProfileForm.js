import { buildProfileChanges, createProfileSchema, formatProfileInputs } from '../../forms/profileForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useOverlay } from '../../hooks/useOverlay';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../Button';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';
import { WeightField } from '../form/WeightField';
import { FormContent } from '../layout/FormContent';
import { SportsField } from './SportsField';
import { StartingFitnessCard } from './StartingFitnessCard';

export function ProfileForm({ profile, thresholds }) {
  const { control, formState, getValues, handleSubmit } = useSchemaForm(
    createProfileSchema(profile, thresholds),
    formatProfileInputs(profile),
  );
  const closeForm = useDiscardPrompt(formState.isDirty);
  const { showToast } = useOverlay();
  const saving = useUpdateProfile();

  function saveValues(values) {
    saving.mutate(buildProfileChanges(profile, values, getValues()), {
      onSuccess() {
        showToast('Profile saved');
        closeForm();
      },
    });
  }

  return (
    <FormContent
      footer={<Button label="Save" isBusy={saving.isPending} onPress={handleSubmit(saveValues)} />}
    >
      <SportsField control={control} label="Sports" />
      <FieldRow>
        <NumberField control={control} name="maxHr" label="Max HR" unit="bpm" />
        <NumberField control={control} name="restingHr" label="Resting HR" unit="bpm" />
      </FieldRow>
      <WeightField
        control={control}
        units={profile.units}
        hint="Used for your VO₂max until you sync a weight or type one in a check-in."
      />
      <StartingFitnessCard control={control} />
    </FormContent>
  );
}
