import { EARLIEST_DATE } from '../../constants/time';
import { createCheckInSchema, formatCheckInInputs } from '../../forms/checkInForm';
import { selectEditedValues } from '../../forms/editedValues';
import { DISCARD_PROMPT, useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveCheckIn } from '../../hooks/useToday';
import { getStartOfDate, toLocalDate } from '../../utils/dates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DateInput } from '../form/DateInput';
import { Field } from '../form/Field';
import { FormContent } from '../layout/FormContent';
import { CheckInFields } from './CheckInFields';

/** Edits the typed values of `checkIn`. `onChangeDate` asks the parent for the check-in of another date. */
export function CheckInForm({ checkIn, today, units, onChangeDate }) {
  const { date, typed, synced } = checkIn;
  const { confirmAction, showToast } = useOverlay();
  const storedInputs = formatCheckInInputs(typed, units);
  const form = useSchemaForm(createCheckInSchema(units), storedInputs, { values: storedInputs });
  const { isDirty } = form.formState;
  const closeForm = useDiscardPrompt(isDirty);
  const save = useSaveCheckIn();

  async function changeDate(instant) {
    const nextDate = toLocalDate(instant);
    if (nextDate === date || (isDirty && !(await confirmAction(DISCARD_PROMPT)))) return;
    form.reset();
    onChangeDate(nextDate);
  }

  function saveValues(values) {
    const changes = selectEditedValues(values, form.getValues(), storedInputs);
    save.mutate(
      { date, changes },
      {
        onSuccess() {
          showToast('Check-in saved');
          closeForm();
        },
      },
    );
  }

  return (
    <FormContent
      footer={<Button label="Save" isBusy={save.isPending} onPress={form.handleSubmit(saveValues)} />}
    >
      <AppText color="onSurfaceSecondary">
        What you type replaces the synced value. Leave a field empty to use the synced one.
      </AppText>
      <Field label="Morning of">
        <DateInput
          label="Morning of"
          value={getStartOfDate(date)}
          minimumDate={getStartOfDate(EARLIEST_DATE)}
          maximumDate={getStartOfDate(today)}
          onChange={changeDate}
        />
      </Field>
      <CheckInFields control={form.control} synced={synced} units={units} />
      <AppText variant="caption" color="onSurfaceTertiary">
        Devices measure HRV differently, so typed HRV is compared only with other typed values. It counts once
        you have typed 3 of the 7 mornings before.
      </AppText>
    </FormContent>
  );
}
