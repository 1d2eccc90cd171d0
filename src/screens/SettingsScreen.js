import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { TabHeader } from '../components/layout/TabHeader';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { QueryContent } from '../components/QueryContent';
import { DataGroup } from '../components/settings/DataGroup';
import { DisplayGroup } from '../components/settings/DisplayGroup';
import { getPermissionText } from '../components/settings/healthStatusText';
import { ThresholdCard } from '../components/settings/ThresholdCard';
import { SPORTS } from '../constants/sports';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useHealthStatus } from '../hooks/useHealth';
import { useProfile, useUnits } from '../hooks/useProfile';
import { useThresholds } from '../hooks/useThresholds';
import { findThresholdForDate } from '../metrics/thresholds';
import { formatMeasure, joinDetails, measureWeight } from '../utils/formatNumbers';

function formatProfileSummary({ sports, weightKg, units }) {
  const sportNames = sports.map((sport) => SPORTS[sport].label).join(', ');
  return joinDetails(sportNames, formatMeasure(measureWeight(weightKg, units)));
}

function formatHealthSummary({ storeName, permission, lastError }) {
  return joinDetails(storeName, lastError ? 'Sync failed' : getPermissionText(permission).title);
}

export function SettingsScreen({ navigation }) {
  const { data: profile } = useProfile();
  const { data: healthStatus } = useHealthStatus();
  const thresholdsQuery = useThresholds();
  const today = useCurrentDate();
  const units = useUnits();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent>
        <QueryContent query={thresholdsQuery} skeletonHeights={[107]}>
          {(thresholds) => (
            <ThresholdCard
              icon="speedometer-outline"
              title="Thresholds"
              detail="History"
              threshold={findThresholdForDate(thresholds, today)}
              units={units}
              onPress={() => navigation.navigate('Thresholds')}
            />
          )}
        </QueryContent>
        <ListGroup>
          <ListRow
            icon="person"
            label="Profile"
            description={profile && formatProfileSummary(profile)}
            onPress={() => navigation.navigate('Profile')}
          />
          <ListRow
            icon="layers"
            iconColor="power"
            label="Zones"
            description="Power and heart rate"
            onPress={() => navigation.navigate('Zones')}
          />
          <ListRow
            icon="heart"
            iconColor="heartRate"
            label="Health data"
            description={healthStatus && formatHealthSummary(healthStatus)}
            onPress={() => navigation.navigate('Health')}
          />
        </ListGroup>
        <DisplayGroup />
        <DataGroup />
        <ListGroup>
          <ListRow
            icon="lock-closed"
            iconColor="statusSuccess"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="information-circle"
            iconColor="other"
            label="About Formline"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
