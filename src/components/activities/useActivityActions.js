import { useDeleteActivity, useSaveActivity } from '../../hooks/useActivityMutations';
import { useOverlay } from '../../hooks/useOverlay';
import { formatActivityTitle, formatDate } from '../../utils/formatDates';
import { formatNumber } from '../../utils/formatNumbers';
import { EffortSheet } from './EffortSheet';

const DELETE_CONSEQUENCES = {
  fit: 'You can import its file again.',
  health: 'It stays in your health store, but won’t sync again.',
  manual: 'This can’t be undone.',
};

/** Returns `{ confirmDelete(activity, onDeleted), rateEffort(activity) }`. Each resolves when its sheet closes. */
export function useActivityActions() {
  const { confirmAction, showSheet, showToast } = useOverlay();
  const deletion = useDeleteActivity();
  const save = useSaveActivity();

  async function confirmDelete(activity, onDeleted) {
    const name = `${formatActivityTitle(activity)}, ${formatDate(activity.localDate, 'shortWithYear')}`;
    const isConfirmed = await confirmAction({
      title: 'Delete this activity?',
      message: `${name}, will no longer count towards your training load. ${DELETE_CONSEQUENCES[activity.source]}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(activity.id, {
      onSuccess() {
        showToast('Activity deleted');
        onDeleted?.();
      },
    });
  }

  async function rateEffort(activity) {
    const rpe = await showSheet(EffortSheet, { activity });
    if (!rpe) return;
    save.mutate(
      { activityId: activity.id, changes: { rpe } },
      { onSuccess: (result) => showToast(`Effort saved: ${formatNumber(result.activity.tss)} TSS`) },
    );
  }

  return { confirmDelete, rateEffort };
}
