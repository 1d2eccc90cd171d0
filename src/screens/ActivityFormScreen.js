import { ActivityForm } from '../components/activityForm/ActivityForm';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { useActivityFormData } from '../hooks/useActivityForm';

export function ActivityFormScreen({ route }) {
  const activityId = route.params?.activityId;
  const query = useActivityFormData(activityId);
  return (
    <Screen>
      <StackHeader isForm title={activityId ? 'Edit activity' : 'New activity'} />
      {query.isSuccess ? (
        <ActivityForm formData={query.data} />
      ) : (
        <ScrollContent>
          <QueryContent query={query} skeletonHeights={[64, 300, 140]} />
        </ScrollContent>
      )}
    </Screen>
  );
}
