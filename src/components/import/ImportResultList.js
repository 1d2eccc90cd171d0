import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { GUTTER, SPACING } from '../../theme/layout';
import { ImportNotices } from './ImportNotices';
import { ImportResultFilter } from './ImportResultFilter';
import { ImportResultRow } from './ImportResultRow';
import { ImportRow } from './ImportRow';
import { ImportSummaryCard } from './ImportSummaryCard';

// Each new result moves every row, so a running import lists only the latest ones.
const MAX_ACTIVE_RESULT_COUNT = 20;
const MAX_WAITING_ROW_COUNT = 20;
const READING_ROW = { icon: 'sync', color: 'tint', description: 'Reading…' };
const WAITING_ROW = { icon: 'time-outline', color: 'onSurfaceTertiary', description: 'Waiting' };

/** Lists the file being read, the latest results and the waiting files. The last two are capped. */
function listActiveRows({ currentFileName, finishedFileCount, fileCount, results, waitingFileNames }) {
  const isReading = currentFileName !== null && finishedFileCount < fileCount;
  return [
    ...(isReading ? [{ id: 'reading', rowProps: { ...READING_ROW, fileName: currentFileName } }] : []),
    ...results.slice(-MAX_ACTIVE_RESULT_COUNT).reverse(),
    ...waitingFileNames
      .slice(0, MAX_WAITING_ROW_COUNT)
      .map((fileName, index) => ({ id: `waiting${index}`, rowProps: { ...WAITING_ROW, fileName } })),
  ];
}

/** The summary of the import `report` above a row for each file. */
export function ImportResultList({ report, isActive }) {
  const today = useCurrentDate();
  const [selectedStatus, setSelectedStatus] = useState(null);
  const rows = useMemo(() => {
    if (isActive) return listActiveRows(report);
    return selectedStatus ? report.results.filter(({ status }) => status === selectedStatus) : report.results;
  }, [report, isActive, selectedStatus]);

  function renderRow({ item, index }) {
    const edges = { isFirst: index === 0, isLast: index === rows.length - 1 };
    if (item.rowProps) return <ImportRow {...item.rowProps} {...edges} />;
    return <ImportResultRow result={item} today={today} isLive={!isActive} {...edges} />;
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderRow}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <ImportSummaryCard report={report} isActive={isActive} />
          {!isActive && <ImportNotices report={report} />}
          {!isActive && (
            <ImportResultFilter
              report={report}
              selectedStatus={selectedStatus}
              onChange={setSelectedStatus}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
