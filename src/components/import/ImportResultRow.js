import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useImportedActivities } from '../../hooks/useImport';
import { useOverlay } from '../../hooks/useOverlay';
import { formatActivityTitle } from '../../utils/formatDates';
import { formatDuration } from '../../utils/formatNumbers';
import { ImportRow } from './ImportRow';
import { describeResult } from './importText';
import { RESULT_STATUSES } from './resultStatuses';

/** A finished file. A tap opens its activity, or a menu of the legs of a multisport file. */
export const ImportResultRow = memo(function ImportResultRow({ result, today, isLive, isFirst, isLast }) {
  const navigation = useNavigation();
  const { showMenu } = useOverlay();
  const activities = useImportedActivities(result.activities ?? [], isLive);
  const { icon, color, label } = RESULT_STATUSES[result.status];

  function openActivity({ id }) {
    navigation.navigate('ActivityDetail', { activityId: id });
  }

  function handlePress() {
    if (activities.length === 1) return openActivity(activities[0]);
    const items = activities.map((activity) => ({
      icon: activity.sport,
      label: `${formatActivityTitle(activity)} · ${formatDuration(activity.movingSec)}`,
      onPress: () => openActivity(activity),
    }));
    return showMenu({ title: result.fileName, items });
  }

  return (
    <ImportRow
      icon={icon}
      color={color}
      label={label}
      fileName={result.fileName}
      description={describeResult(result, activities, today)}
      isFirst={isFirst}
      isLast={isLast}
      onPress={activities.length > 0 ? handlePress : undefined}
    />
  );
});
