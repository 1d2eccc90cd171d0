import { MAX_WEEKLY_CTL_RISE, RACE_TSB, TAPER_DAY_COUNT } from '../../metrics/racePlan';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function RacePlanRules() {
  return (
    <ListGroup title="How the plan works">
      <ListRow
        icon="trending-up"
        iconColor="ctl"
        label="Build"
        description={`Your fitness rises by at most ${MAX_WEEKLY_CTL_RISE} points a week.`}
      />
      <ListRow
        icon="trending-down"
        iconColor="atl"
        label="Taper"
        description={`In the last ${TAPER_DAY_COUNT} days your workouts may get lighter, never harder.`}
      />
      <ListRow
        icon="flag"
        iconColor="tsb"
        label="Race"
        description={`You start with your form between +${RACE_TSB.min} and +${RACE_TSB.max}.`}
      />
    </ListGroup>
  );
}
