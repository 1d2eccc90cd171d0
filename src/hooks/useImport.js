import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { createImportQueue } from '../services/import/createImportQueue';
import { loadImportedActivities } from '../services/import/importFitFile';
import { useOverlay } from './useOverlay';
import { useServiceContext, useServiceQuery } from './useServices';

const STOP_PROMPT = {
  title: 'Stop importing?',
  message: 'Activities that are already imported stay. Import the same files later to add the rest.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep importing',
  isDestructive: true,
};

/**
 * Imports `files`, and each later value of `files`, through one queue. Leaving the screen asks first and
 * then stops the import. `report` is that of createImportQueue, and null until the queue has started.
 */
export function useImport(files) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { confirmAction } = useOverlay();
  const [report, setReport] = useState(null);
  const [queue] = useState(() => createImportQueue(context, setReport));
  const isLeavingRef = useRef(false);
  const isActive = report === null || ['running', 'stopping'].includes(report.status);

  useEffect(() => {
    queue.addFiles(files).then(() => queryClient.invalidateQueries());
  }, [queue, files, queryClient]);
  useEffect(() => () => void queue.stop(), [queue]);

  usePreventRemove(isActive, async ({ data }) => {
    if (isLeavingRef.current || !(await confirmAction(STOP_PROMPT))) return;
    isLeavingRef.current = true;
    await queue.stop();
    navigation.dispatch(data.action);
  });

  return { report, isActive, stopImport: queue.stop };
}

/** Returns `activities` as they were imported until `isLive`, and then as they are stored now. */
export function useImportedActivities(activities, isLive) {
  const activityIds = activities.map(({ id }) => id);
  const { data } = useServiceQuery(['importedActivities', activityIds], loadImportedActivities, {
    enabled: isLive && activityIds.length > 0,
  });
  return data ?? activities;
}
