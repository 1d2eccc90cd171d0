import { View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import { SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { formatMeasure, measurePaceOrSpeed } from '../../utils/formatNumbers';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { ComparisonHeader, ComparisonRow } from './ComparisonRow';
import { formatRunDistance } from './formatEfforts';

/** The fastest time over each run distance in `comparison`. See ComparisonHeader for `columns`. */
export function BestTimesCard({ comparison, columns }) {
  const styles = useStyles(createStyles);
  const units = useUnits();
  const formatPace = ({ target, current }) =>
    current && formatMeasure(measurePaceOrSpeed(target / current.value, units, 'run'));
  return (
    <Card>
      <CardHeader icon="stopwatch-outline" title="Best run times" />
      <View style={styles.table}>
        <ComparisonHeader title="Distance" columns={columns} />
        {comparison.map((row) => (
          <ComparisonRow
            key={row.target}
            targetLabel={formatRunDistance(row.target)}
            row={row}
            measure="seconds"
            columns={columns}
            currentCaption={formatPace(row)}
            variant="figureSmall"
            style={styles.row}
          />
        ))}
      </View>
    </Card>
  );
}

const createStyles = (colors) => ({
  table: { gap: SPACING.xs },
  row: { paddingTop: SPACING.xs, borderTopWidth: 1, borderColor: colors.outline },
});
