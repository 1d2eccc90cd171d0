import { useNavigation } from '@react-navigation/native';
import { useRacePlan } from '../../hooks/useRace';
import { formatDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatNumbers';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { describeCountdown } from './describeRacePlan';

/** Counts down to the race on Today. Renders nothing when no race is set. */
export function RaceCountdownCard() {
  const navigation = useNavigation();
  const { data: plan } = useRacePlan();
  if (!plan) return null;
  return (
    <ListGroup>
      <ListRow
        icon="flag"
        label={plan.name}
        description={joinDetails(formatDate(plan.date, 'short'), plan.days[0]?.isTaper && 'Tapering')}
        value={describeCountdown(plan)}
        onPress={() => navigation.navigate('Race')}
      />
    </ListGroup>
  );
}
