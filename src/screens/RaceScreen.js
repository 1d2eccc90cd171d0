import { FormQueryContent } from '../components/layout/FormQueryContent';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { RaceForm } from '../components/race/RaceForm';
import { useRacePlan } from '../hooks/useRace';

export function RaceScreen() {
  const planQuery = useRacePlan();
  return (
    <Screen>
      <StackHeader title="Race day" isForm />
      <FormQueryContent query={planQuery}>{(race) => <RaceForm race={race} />}</FormQueryContent>
    </Screen>
  );
}
