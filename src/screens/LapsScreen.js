import { FlatList, StyleSheet, View } from 'react-native';
import { DeletedActivityState } from '../components/activityDetail/DeletedActivityState';
import { LapHeaderRow, LapRow } from '../components/activityDetail/LapRow';
import { listLapColumns } from '../components/activityDetail/listLapColumns';
import { Screen } from '../components/layout/Screen';
import { ScrollContent, useContentStyle } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { useActivityDetail } from '../hooks/useActivityDetail';
import { useUnits } from '../hooks/useProfile';
import { GUTTER } from '../theme/layout';

const FIRST_PAGE_ROW_COUNT = 28;

function LapList({ laps, activity }) {
  const columns = listLapColumns(laps, activity.sport, useUnits());
  return (
    <>
      <View style={styles.header}>
        <LapHeaderRow columns={columns} />
      </View>
      <FlatList
        data={laps}
        keyExtractor={({ lapIndex }) => String(lapIndex)}
        renderItem={({ item }) => <LapRow lap={item} columns={columns} />}
        initialNumToRender={FIRST_PAGE_ROW_COUNT}
        contentContainerStyle={useContentStyle()}
      />
    </>
  );
}

export function LapsScreen({ route }) {
  const detailQuery = useActivityDetail(route.params.activityId);
  return (
    <Screen>
      <StackHeader title="Laps" />
      {detailQuery.data ? (
        <LapList {...detailQuery.data} />
      ) : (
        <ScrollContent>
          <QueryContent query={detailQuery}>{() => <DeletedActivityState />}</QueryContent>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
});
