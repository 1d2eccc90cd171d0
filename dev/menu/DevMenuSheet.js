import { useMutation } from '@tanstack/react-query';
import { addDays } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { Field } from '../../src/components/form/Field';
import { SheetIntro } from '../../src/components/overlay/SheetIntro';
import { useOverlay } from '../../src/hooks/useOverlay';
import { SPACING } from '../../src/theme/layout';
import { toLocalDate } from '../../src/utils/dates';
import { formatDate, formatTime } from '../../src/utils/formatDates';

const HEALTH_STATES = ['granted', 'denied', 'empty', 'slow', 'failing'];
const CLOCK_STEPS = { '−1 day': -1, '+1 day': 1, '+1 week': 7 };

export function DevMenuSheet({ environment, runAction, onClose }) {
  const { showToast } = useOverlay();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ([name, argument]) => runAction(name, argument),
    // The sample athlete keeps loading after this sheet has closed.
    onError: ({ message }) => showToast(message, 'error'),
  });
  const { healthState, includesWorkouts } = environment.getSettings();
  const now = environment.adapters.clock.getNow();
  const isLoadingSample = isPending && variables[0] === 'loadSampleAthlete';

  function showRecentDays() {
    onClose();
    showToast('Six weeks loaded. The figures will change when the rest of the year is in.');
  }

  return (
    <>
      <SheetIntro title="Developer menu" message="This menu and its stand-ins are not part of a release." />
      <Button
        label={isLoadingSample ? 'Generating training…' : 'Load sample athlete'}
        isBusy={isLoadingSample}
        onPress={() => mutate(['loadSampleAthlete', { onFirstShown: showRecentDays }])}
      />
      <Field label="Health store">
        <View style={styles.chips}>
          {HEALTH_STATES.map((state) => (
            <Chip
              key={state}
              label={state}
              isSelected={state === healthState}
              onPress={() => mutate(['setHealthState', { healthState: state }])}
            />
          ))}
          <Chip
            role="checkbox"
            label="has workouts"
            isSelected={includesWorkouts}
            onPress={() => mutate(['setHealthState', { includesWorkouts: !includesWorkouts }])}
          />
        </View>
      </Field>
      <Field label={`Clock: ${formatDate(toLocalDate(now), 'shortWithYear')}, ${formatTime(now)}`}>
        <View style={styles.chips}>
          {Object.entries(CLOCK_STEPS).map(([label, dayCount]) => (
            <Button
              key={label}
              variant="secondary"
              label={label}
              onPress={() => mutate(['setNow', addDays(now, dayCount)])}
            />
          ))}
          <Button variant="secondary" label="Real time" onPress={() => mutate(['setNow', Date.now()])} />
        </View>
      </Field>
      <Button label="Close" variant="link" onPress={() => onClose()} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
