import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  buildActivityValues,
  createActivitySchema,
  evaluateActivityForm,
  getDefaultStart,
  isRecorded,
} from '../forms/activityForm';
import { convertDistanceInput } from '../forms/distanceField';
import { loadActivityFormData } from '../services/activities/saveActivity';
import { useSchemaForm } from './useSchemaForm';
import { useServiceContext, useServiceQuery } from './useServices';

/** Reads the form's data once per visit, so that a background sync never counts as an edit. */
export function useActivityFormData(activityId = null) {
  return useServiceQuery(['activityForm', activityId], loadActivityFormData, {
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Returns `{ form, values, evaluation, selectSport }`, where `evaluation` is the live result of evaluateActivityForm. */
export function useActivityForm(formData) {
  const { activity, profile } = formData;
  const { clock } = useServiceContext();
  const [openedTime] = useState(() => clock.getNow());
  const form = useSchemaForm(
    createActivitySchema(formData, () => clock.getNow()),
    buildActivityValues(formData, openedTime),
  );
  const values = useWatch({ control: form.control });
  const { isSubmitted } = form.formState;

  const handleChange = useEffectEvent(({ name, values: { duration } }) => {
    // Until the athlete picks a start, a new entry is a workout that has just finished.
    if (name === 'duration' && !activity && !form.getFieldState('start').isDirty) {
      form.resetField('start', { defaultValue: getDefaultStart(openedTime, duration) });
    }
    // One field can settle the error of another, as a heart rate does for a missing effort.
    if (name && isSubmitted) form.trigger();
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: (change) => handleChange(change) }),
    [form],
  );

  function selectSport(sport) {
    if (!isRecorded(activity)) {
      const conversion = {
        units: profile.units,
        fromSport: values.sport,
        toSport: sport,
        storedDistanceM: activity?.distanceM,
      };
      form.setValue('distance', convertDistanceInput(values.distance, conversion), { shouldDirty: true });
    }
    form.setValue('sport', sport, { shouldDirty: true });
  }

  const evaluation = evaluateActivityForm(values, formData, clock.getNow());
  return { form, values, evaluation, selectSport };
}
