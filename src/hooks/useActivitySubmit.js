import { useRef } from 'react';
import { formatActivityTitle, formatDate, formatTime } from '../utils/formatDates';
import { formatDuration } from '../utils/formatNumbers';
import { useSaveActivity } from './useActivityMutations';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useOverlay } from './useOverlay';

function buildMatchPrompt(match) {
  const startText = `${formatDate(match.localDate, 'short')} at ${formatTime(match.startAt)}`;
  return {
    title: 'Already in your activities?',
    message: `This overlaps “${formatActivityTitle(match)}” of ${startText} (${formatDuration(match.movingSec)}). If you save it, both count towards your training load.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  };
}

/** Returns `{ submit, isSaving }`. `submit` validates `form`, asks about a match, saves and closes the screen. */
export function useActivitySubmit(form, activityId) {
  const { confirmAction, showToast } = useOverlay();
  const closeForm = useDiscardPrompt(form.formState.isDirty);
  const save = useSaveActivity();
  // The screen still takes taps while it slides away.
  const isClosedRef = useRef(false);

  function finish() {
    isClosedRef.current = true;
    closeForm();
  }

  function saveChanges(changes, allowsMatch) {
    if (isClosedRef.current) return;
    if (Object.keys(changes).length === 0) return finish();
    save.mutate(
      { activityId, changes, allowsMatch },
      {
        async onSuccess({ match }) {
          if (!match) {
            showToast('Activity saved');
            finish();
          } else if (await confirmAction(buildMatchPrompt(match))) {
            saveChanges(changes, true);
          }
        },
      },
    );
  }

  // The form scrolls to an invalid text input by focusing it. The start and the effort take no focus.
  function reportErrors({ start, rpe }) {
    if (start || rpe)
      showToast(start ? 'Check the start before saving' : 'Choose an effort before saving', 'error');
  }

  return {
    submit: () => form.handleSubmit((changes) => saveChanges(changes, false), reportErrors)(),
    isSaving: save.isPending,
  };
}
