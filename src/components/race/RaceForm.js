import { createRaceSchema, getLastRaceDate } from '../../forms/raceForm';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useOverlay } from '../../hooks/useOverlay';
import { useSaveRace } from '../../hooks/useRace';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addDaysToDate, getStartOfDate } from '../../utils/dates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';
import { FormContent } from '../layout/FormContent';
import { RacePlanRules } from './RacePlanRules';

const DEFAULT_DAYS_AHEAD = 56;
const REMOVE_PROMPT = {
  title: 'Remove this race?',
  message: 'The countdown and the plan go away. Your activities stay.',
  confirmLabel: 'Remove race',
  isDestructive: true,
};

/** Edits `race`, or sets one when it is null. */
export function RaceForm({ race }) {
  const today = useCurrentDate();
  const { confirmAction } = useOverlay();
  const saveRace = useSaveRace();
  const { control, handleSubmit, formState } = useSchemaForm(createRaceSchema(today), {
    name: race?.name ?? '',
    date: getStartOfDate(race?.date ?? addDaysToDate(today, DEFAULT_DAYS_AHEAD)),
  });
  const closeForm = useDiscardPrompt(formState.isDirty);
  const saveAndClose = (newRace) => saveRace.mutate(newRace, { onSuccess: closeForm });

  async function confirmRemoval() {
    if (await confirmAction(REMOVE_PROMPT)) saveAndClose(null);
  }

  return (
    <FormContent
      footer={<Button label="Save" isBusy={saveRace.isPending} onPress={handleSubmit(saveAndClose)} />}
    >
      <AppText color="onSurfaceSecondary">
        Name the day that matters, and Formline plans your load to arrive fit and fresh.
      </AppText>
      <TextField
        control={control}
        name="name"
        label="Race name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DateField
        control={control}
        name="date"
        label="Race date"
        minimumDate={getStartOfDate(today)}
        maximumDate={getStartOfDate(getLastRaceDate(today))}
      />
      <RacePlanRules />
      {race && <Button label="Remove race" variant="destructiveLink" onPress={confirmRemoval} />}
    </FormContent>
  );
}
