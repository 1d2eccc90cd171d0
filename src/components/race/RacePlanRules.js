import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function RacePlanRules() {
  return (
    <ListGroup title="How the plan works">
      <ListRow
        icon="trending-up"
        iconColor="ctl"
        label="Build"
        description="Your fitness rises by at most 5 points a week."
      />
      <ListRow
        icon="trending-down"
        iconColor="atl"
        label="Taper"
        description="In the last 10 days your workouts may get lighter, never harder."
      />
      <ListRow
        icon="flag"
        iconColor="tsb"
        label="Race"
        description="You start with your form between +5 and +20."
      />
    </ListGroup>
  );
}
