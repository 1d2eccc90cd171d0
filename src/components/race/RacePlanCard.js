import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DAYS_PER_WEEK } from '../../constants/time';
import { useRacePlan } from '../../hooks/useRace';
import { formatDate } from '../../utils/formatDates';
import { formatNumber, formatSignedNumber, joinDetails } from '../../utils/formatNumbers';
import { sumValues } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { StatGrid } from '../StatGrid';
import { describeCountdown, describeOutlook, OBSTACLE_TITLES } from './describeRacePlan';

function listPlanStats({ days, daysLeft, raceDayLoad }) {
  const weekTss = sumValues(days.slice(0, DAYS_PER_WEEK).map(({ tss }) => tss));
  const weekLabel = daysLeft < DAYS_PER_WEEK ? 'Until the race' : 'Next 7 days';
  return [
    { label: 'Race fitness', value: formatNumber(raceDayLoad.ctl, 1), color: 'ctl' },
    { label: 'Race form', value: formatSignedNumber(raceDayLoad.tsb, 1), color: 'tsb' },
    ...(daysLeft > 0 ? [{ label: weekLabel, value: formatNumber(weekTss), unit: 'TSS' }] : []),
  ];
}

/** The race and its plan on Trends, or an invitation to set one. */
export function RacePlanCard() {
  const navigation = useNavigation();
  const { data: plan } = useRacePlan();
  const openRaceForm = () => navigation.navigate('Race');
  if (plan === undefined) return null;
  if (plan === null) {
    return (
      <ListGroup>
        <ListRow
          icon="flag"
          label="Plan for a race"
          description="See your fitness and form on the day"
          onPress={openRaceForm}
        />
      </ListGroup>
    );
  }

  const taperDate = plan.days.find(({ isTaper }) => isTaper)?.date;
  const taperText = plan.days[0]?.isTaper
    ? 'Tapering now'
    : taperDate && `Taper from ${formatDate(taperDate, 'dayMonth')}`;
  return (
    <Card>
      <CardHeader icon="flag-outline" title="Race day" detail={describeCountdown(plan)} />
      <View>
        <AppText variant="heading">{plan.name}</AppText>
        <AppText color="onSurfaceSecondary">{joinDetails(formatDate(plan.date, 'long'), taperText)}</AppText>
      </View>
      {plan.raceDayLoad && <StatGrid stats={listPlanStats(plan)} />}
      {plan.obstacle && plan.daysLeft > 0 ? (
        <Banner title={OBSTACLE_TITLES[plan.obstacle]} message={describeOutlook(plan)} />
      ) : (
        <AppText color="onSurfaceSecondary">{describeOutlook(plan)}</AppText>
      )}
      <Button label="Edit race" variant="secondary" onPress={openRaceForm} />
    </Card>
  );
}
