import { Card } from '../components/Card';
import { CheckInRow } from '../components/checkIn/CheckInRow';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { ListGroup } from '../components/ListGroup';
import { QueryContent } from '../components/QueryContent';
import { BandScale } from '../components/recovery/BandScale';
import { describeInputs } from '../components/recovery/describeInputs';
import { InputBreakdown } from '../components/recovery/InputBreakdown';
import { MorningValuesCard } from '../components/recovery/MorningValuesCard';
import { RecoveryVerdict } from '../components/recovery/RecoveryVerdict';
import { useHealthStatus } from '../hooks/useHealth';
import { useUnits } from '../hooks/useProfile';
import { useToday } from '../hooks/useToday';

const WEIGHTS_NOTE =
  'HRV is worth 40 points, sleep 30 and form 30. When one is missing, the others share its points.';

export function RecoveryScreen({ navigation }) {
  const todayQuery = useToday();
  const healthStatus = useHealthStatus().data;
  const units = useUnits();
  return (
    <Screen>
      <StackHeader title="Recovery" />
      <ScrollContent>
        <QueryContent query={todayQuery} skeletonHeights={[190, 380]}>
          {({ recovery }) => (
            <>
              <Card>
                <RecoveryVerdict recovery={recovery} />
                <BandScale activeBand={recovery.band} />
              </Card>
              <ListGroup title="How it adds up" footnote={WEIGHTS_NOTE}>
                {describeInputs(recovery, healthStatus).map((input) => (
                  <InputBreakdown key={input.name} input={input} />
                ))}
              </ListGroup>
              <MorningValuesCard recovery={recovery} units={units} />
              <CheckInRow onPress={() => navigation.navigate('CheckIn')} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
