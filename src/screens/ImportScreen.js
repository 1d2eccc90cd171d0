import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { ImportResultList } from '../components/import/ImportResultList';
import { formatImportTitle } from '../components/import/importText';
import { KeepAwake } from '../components/import/KeepAwake';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { useImport } from '../hooks/useImport';
import { useImportPicker } from '../hooks/useImportPicker';
import { GUTTER, SPACING } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { playNotificationHaptic } from '../utils/haptics';

/** Returns the activity when one picked file gave one new activity and nothing else to report, else null. */
function findOnlyActivity({ status, pickedFileCount, xmlActivityCount, results }) {
  if (status !== 'finished' || pickedFileCount !== 1 || results.length !== 1 || xmlActivityCount > 0)
    return null;
  const [result] = results;
  return result.status === 'saved' && result.activities.length === 1 ? result.activities[0] : null;
}

export function ImportScreen({ route, navigation }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const { report, isActive, stopImport } = useImport(route.params.files);
  const openPicker = useImportPicker();

  function openActivities() {
    navigation.popTo('Tabs', { screen: 'Activities' });
  }

  const handleImportEnd = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(formatImportTitle(report));
    if (report.status !== 'stopped') playNotificationHaptic(report.counts.saved > 0 ? 'success' : 'warning');
    const activity = findOnlyActivity(report);
    if (activity && navigation.isFocused()) {
      openActivities();
      navigation.navigate('ActivityDetail', { activityId: activity.id });
    }
  });
  useEffect(() => {
    if (!isActive) handleImportEnd();
  }, [isActive]);

  return (
    <Screen>
      <StackHeader title="Import" />
      {isActive && <KeepAwake />}
      <View style={styles.list}>{report && <ImportResultList report={report} isActive={isActive} />}</View>
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        {isActive ? (
          <Button
            label="Stop"
            variant="secondary"
            isBusy={report?.status === 'stopping'}
            style={styles.button}
            onPress={stopImport}
          />
        ) : (
          <>
            <Button label="Import more" variant="secondary" style={styles.button} onPress={openPicker} />
            <Button label="Done" style={styles.button} onPress={openActivities} />
          </>
        )}
      </View>
    </Screen>
  );
}

const createStyles = (colors) => ({
  list: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  button: { flex: 1 },
});
