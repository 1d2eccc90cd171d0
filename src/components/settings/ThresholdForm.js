import { useState } from 'react';
import { EARLIEST_DATE } from '../../constants/time';
import {
  applyThresholdEdits,
  createThresholdDraft,
  createThresholdSchema,
  formatThresholdInputs,
} from '../../forms/thresholdForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDeleteThreshold, useSaveThreshold } from '../../hooks/useThresholds';
import { findLatestDate, getStartOfDate } from '../../utils/dates';
import { getUnit } from '../../utils/units';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { DateField } from '../form/DateField';
import { DurationField } from '../form/DurationField';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';
import { FormContent } from '../layout/FormContent';

const DELETE_PROMPT = {
  title: 'Delete these thresholds?',
  message: 'Activities that used them are rescored with your other thresholds.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Edits the threshold that has `thresholdId`, or adds one without it. */
export function ThresholdForm({ thresholdId, thresholds, profile, today }) {
  const { units } = profile;
  // The draft is state, so it stays on screen while its deletion closes the form.
  const [draft] = useState(() => createThresholdDraft(thresholds, thresholdId, today));
  const { control, formState, getValues, handleSubmit } = useSchemaForm(
    createThresholdSchema({ draft, thresholds, profile, today }),
    formatThresholdInputs(draft, units),
  );
  const closeForm = useDiscardPrompt(formState.isDirty);
  const { confirmAction, showToast } = useOverlay();
  const saving = useSaveThreshold();
  const deletion = useDeleteThreshold();

  function closeWithToast(message) {
    showToast(message);
    closeForm();
  }

  function saveValues(values) {
    saving.mutate(applyThresholdEdits({ draft, units }, values, getValues()), {
      onSuccess: () => closeWithToast('Thresholds saved'),
    });
  }

  async function confirmDeletion() {
    if (!(await confirmAction(DELETE_PROMPT))) return;
    deletion.mutate(draft.id, { onSuccess: () => closeWithToast('Thresholds deleted') });
  }

  return (
    <FormContent
      footer={<Button label="Save" isBusy={saving.isPending} onPress={handleSubmit(saveValues)} />}
    >
      {draft.effectiveFrom === EARLIEST_DATE ? (
        <Banner
          tone="info"
          title="From the start"
          message="Saving rescores every activity up to your next change. Got fitter? Add new thresholds instead, and your past scores stay."
        />
      ) : (
        <DateField
          control={control}
          name="effectiveFrom"
          label="Effective from"
          hint="Activities from this date to your next change are rescored."
          minimumDate={getStartOfDate(EARLIEST_DATE)}
          maximumDate={getStartOfDate(findLatestDate(today, draft.effectiveFrom))}
        />
      )}
      <FieldRow>
        <NumberField
          control={control}
          name="ftpW"
          label="FTP (optional)"
          unit="W"
          hint="Scores rides with power."
        />
        <NumberField
          control={control}
          name="thresholdHr"
          label="Threshold HR"
          unit="bpm"
          hint="Scores every sport."
        />
      </FieldRow>
      <DurationField
        control={control}
        name="runThresholdPaceSecPerKm"
        label={`Run threshold pace ${getUnit('pace', units, 'run').label} (optional)`}
        hint="The pace you can hold for an hour. Scores runs without heart rate."
      />
      <NumberField
        control={control}
        name="runFtpW"
        label="Run FTP (optional)"
        unit="W"
        hint="Scores runs with power. Use the value from your running power meter or watch."
      />
      <DurationField
        control={control}
        name="swimThresholdPaceSecPer100m"
        label={`Swim threshold pace ${getUnit('pace', units, 'swim').label} (optional)`}
        hint="Your pace in a hard 30-minute swim. Scores swims without heart rate."
      />
      {draft.id !== null && thresholds.length > 1 && (
        <Button
          variant="destructiveLink"
          icon="trash-outline"
          label="Delete thresholds"
          isBusy={deletion.isPending}
          onPress={confirmDeletion}
        />
      )}
    </FormContent>
  );
}
