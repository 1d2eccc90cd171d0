import { View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import { formatCount } from '../../utils/formatNumbers';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { LapHeaderRow, LapRow } from './LapRow';
import { listLapColumns } from './listLapColumns';

const MAX_ROW_COUNT = 12;

/** The first laps of an activity. `onShowAll` opens the virtualised list of all of them. */
export function LapsCard({ laps, sport, onShowAll }) {
  const columns = listLapColumns(laps, sport, useUnits());
  const lapCount = formatCount(laps.length, 'lap');
  return (
    <Card>
      <CardHeader icon="flag-outline" title="Laps" detail={lapCount} />
      <View>
        <LapHeaderRow columns={columns} />
        {laps.slice(0, MAX_ROW_COUNT).map((lap) => (
          <LapRow key={lap.lapIndex} lap={lap} columns={columns} />
        ))}
      </View>
      {laps.length > MAX_ROW_COUNT && (
        <Button label={`Show all ${lapCount}`} variant="secondary" onPress={onShowAll} />
      )}
    </Card>
  );
}
