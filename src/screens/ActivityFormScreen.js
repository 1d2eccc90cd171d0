import { ActivityForm } from '../components/activityForm/ActivityForm';
import { FormQueryContent } from '../components/layout/FormQueryContent';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { useActivityFormData } from '../hooks/useActivityForm';

export function ActivityFormScreen({ route }) {
  const activityId = route.params?.activityId;
  const query = useActivityFormData(activityId);
  return (
    <Screen>
      <StackHeader isForm title={activityId ? 'Edit activity' : 'New activity'} />
      <FormQueryContent query={query} skeletonHeights={[76, 300, 140]}>
        {(formData) => <ActivityForm formData={formData} />}
      </FormQueryContent>
    </Screen>
  );
}
