import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { DateField } from '../components/form/DateField';
import { TextField } from '../components/form/TextField';
import { FormContent } from '../components/layout/FormContent';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { RacePlanRules } from '../components/race/RacePlanRules';
import { createRaceSchema, getLastRaceDate } from '../forms/raceForm';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useOverlay } from '../hooks/useOverlay';
import { useRacePlan, useSaveRace } from '../hooks/useRace';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { addDaysToDate, getStartOfDate } from '../utils/dates';

const DEFAULT_DAYS_AHEAD = 56;
const REMOVE_PROMPT = {
  title: 'Remove this race?',
  message: 'The countdown and the plan go away. Your activities stay.',
  confirmLabel: 'Remove race',
  isDestructive: true,
};

export function RaceScreen() {
  const query = useRacePlan();
  return (
    <Screen>
      <StackHeader title="Race day" isForm />
      {query.isSuccess ? (
        <RaceForm race={query.data} />
      ) : (
        <ScrollContent>
          <QueryContent query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function RaceForm({ race }) {
  const today = useCurrentDate();
  const { confirmAction } = useOverlay();
  const saveRace = useSaveRace();
  const { control, handleSubmit, formState } = useSchemaForm(createRaceSchema(today), {
    name: race?.name ?? '',
    date: getStartOfDate(race?.date ?? addDaysToDate(today, DEFAULT_DAYS_AHEAD)),
  });
  const closeForm = useDiscardPrompt(formState.isDirty);
  const saveAndClose = (newRace) => saveRace.mutate(newRace, { onSuccess: closeForm });

  async function handleRemove() {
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
      {race && <Button label="Remove race" variant="destructiveLink" onPress={handleRemove} />}
    </FormContent>
  );
}
