import { endOfDay } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { ALL_SPORTS } from '../../constants/sports';
import { EARLIEST_DATE } from '../../constants/time';
import { isRecorded } from '../../forms/activityForm';
import { useActivityForm } from '../../hooks/useActivityForm';
import { useActivitySubmit } from '../../hooks/useActivitySubmit';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { SPACING } from '../../theme/layout';
import { getStartOfDate } from '../../utils/dates';
import { formatNumber } from '../../utils/formatNumbers';
import { Button } from '../Button';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';
import { FormContent } from '../layout/FormContent';
import { SportTiles } from '../SportTiles';
import { EffortField } from './EffortField';
import { MeasureFields } from './MeasureFields';
import { SensorFields } from './SensorFields';
import { StressPreview } from './StressPreview';

const NOTES_COUNTER_MIN_LENGTH = MAX_NOTES_LENGTH * 0.9;

function describeNotes({ length }) {
  return length < NOTES_COUNTER_MIN_LENGTH
    ? 'Never shown on a share card.'
    : `${formatNumber(length)} of ${formatNumber(MAX_NOTES_LENGTH)} characters`;
}

/** The fields of a new or stored activity. `formData` comes from useActivityFormData. */
export function ActivityForm({ formData }) {
  const { activity, profile } = formData;
  const today = useCurrentDate();
  const { form, values, evaluation, selectSport } = useActivityForm(formData);
  const { submit, isSaving } = useActivitySubmit(form, activity?.id);
  const { control } = form;

  const footer = (
    <View style={styles.footer}>
      <StressPreview evaluation={evaluation} />
      <Button label="Save" isBusy={isSaving} style={styles.saveButton} onPress={submit} />
    </View>
  );

  return (
    <FormContent footer={footer}>
      <SportTiles sports={ALL_SPORTS} selectedSports={[values.sport]} onPress={selectSport} />
      <DateField
        control={control}
        name="start"
        label="Start"
        mode="datetime"
        minimumDate={getStartOfDate(EARLIEST_DATE)}
        maximumDate={endOfDay(getStartOfDate(today))}
      />
      {isRecorded(activity) ? (
        <SensorFields control={control} activity={activity} />
      ) : (
        <MeasureFields control={control} sport={values.sport} units={profile.units} />
      )}
      <EffortField control={control} />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        hint={describeNotes(values.notes)}
        placeholder="How did it feel?"
        multiline
      />
    </FormContent>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  saveButton: { width: '45%' },
});
