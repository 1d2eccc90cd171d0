import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { ZoneTable } from '../components/settings/ZoneTable';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useThresholds } from '../hooks/useThresholds';
import { findThresholdForDate } from '../metrics/thresholds';

export function ZonesScreen({ navigation }) {
  const thresholdsQuery = useThresholds();
  const today = useCurrentDate();

  function renderTables(thresholds) {
    const { ftpW, thresholdHr, runFtpW } = findThresholdForDate(thresholds, today);
    return (
      <>
        <ZoneTable
          kind="power"
          title="Ride power"
          thresholdName="FTP"
          thresholdValue={ftpW}
          emptyMessage="Add your FTP to see power zones."
        />
        <ZoneTable
          kind="hr"
          title="Heart rate"
          thresholdName="Threshold"
          thresholdValue={thresholdHr}
          emptyMessage="Add your threshold HR to see heart-rate zones."
        />
        {runFtpW !== null && (
          <ZoneTable kind="power" title="Run power" thresholdName="Run FTP" thresholdValue={runFtpW} />
        )}
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Zones" />
      <ScrollContent>
        <AppText color="onSurfaceSecondary">
          These zones follow today’s thresholds. Each past activity keeps the zones of its own date.
        </AppText>
        <QueryContent query={thresholdsQuery} skeletonHeights={[186, 186]}>
          {renderTables}
        </QueryContent>
        <Button
          variant="secondary"
          label="Change thresholds"
          onPress={() => navigation.navigate('Thresholds')}
        />
      </ScrollContent>
    </Screen>
  );
}
