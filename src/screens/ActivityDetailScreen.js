import { useActivityActions } from '../components/activities/useActivityActions';
import { ActivityDetailContent } from '../components/activityDetail/ActivityDetailContent';
import { DeletedActivityState } from '../components/activityDetail/DeletedActivityState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { useActivityDetail } from '../hooks/useActivityDetail';
import { useOverlay } from '../hooks/useOverlay';
import { formatActivityTitle } from '../utils/formatDates';

const SKELETON_HEIGHTS = [72, 220, 320];

export function ActivityDetailScreen({ navigation, route }) {
  const { activityId } = route.params;
  const detailQuery = useActivityDetail(activityId);
  const activity = detailQuery.data?.activity;
  const { showMenu } = useOverlay();
  const { confirmDelete, rateEffort } = useActivityActions();

  function editActivity() {
    navigation.navigate('ActivityForm', { activityId });
  }

  function showActions() {
    showMenu({
      title: formatActivityTitle(activity),
      items: [
        { icon: 'create-outline', label: 'Edit', onPress: editActivity },
        {
          icon: 'trash-outline',
          label: 'Delete',
          isDestructive: true,
          onPress: () => confirmDelete(activity, () => navigation.goBack()),
        },
      ],
    });
  }

  return (
    <Screen>
      <StackHeader>
        {activity && (
          <>
            <IconButton
              icon="share-outline"
              label="Share card"
              onPress={() => navigation.navigate('ShareCard', { activityId })}
            />
            <IconButton icon="ellipsis-horizontal" label="More actions" onPress={showActions} />
          </>
        )}
      </StackHeader>
      <ScrollContent>
        <QueryContent query={detailQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(detail) =>
            detail ? (
              <ActivityDetailContent
                detail={detail}
                onEdit={editActivity}
                onRateEffort={() => rateEffort(activity)}
              />
            ) : (
              <DeletedActivityState />
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
