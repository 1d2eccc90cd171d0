import { RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { toLocalDate } from '../../utils/dates';
import { formatDate, formatTime } from '../../utils/formatDates';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { describeInputs } from '../recovery/describeInputs';
import { RecoveryVerdict } from '../recovery/RecoveryVerdict';
import { Touchable } from '../Touchable';
import { MetricColumns } from './MetricColumns';
import { RecoveryInputTile } from './RecoveryInputTile';

function formatSyncTime(lastSyncAt, today) {
  const syncDate = toLocalDate(lastSyncAt);
  return `Updated ${syncDate === today ? formatTime(lastSyncAt) : formatDate(syncDate, 'dayMonth')}`;
}

/** The score and its three inputs. It offers the check-in while HRV or sleep has no value. */
export function RecoveryCard({ date, recovery, healthStatus, showsAdvice, onOpen, onCheckIn }) {
  const styles = useStyles(createStyles);
  const { lastSyncAt, isUnavailable } = healthStatus ?? {};
  const detail = lastSyncAt && !isUnavailable ? formatSyncTime(lastSyncAt, date) : null;
  return (
    <Card>
      <Touchable accessibilityHint="Opens the breakdown" style={styles.summary} onPress={onOpen}>
        <CardHeader icon="battery-charging" title="Recovery" detail={detail} hasChevron />
        <RecoveryVerdict recovery={recovery} showsAdvice={showsAdvice} />
        <MetricColumns style={styles.inputs}>
          {describeInputs(recovery, healthStatus).map((input) => (
            <RecoveryInputTile key={input.name} input={input} />
          ))}
        </MetricColumns>
      </Touchable>
      {(recovery.hrvMs === null || recovery.sleepMin === null) && (
        <Button
          variant="link"
          icon="create-outline"
          label="Morning check-in"
          style={styles.link}
          onPress={onCheckIn}
        />
      )}
    </Card>
  );
}

const createStyles = (colors) => ({
  summary: { gap: SPACING.md },
  inputs: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.surface },
  link: { marginVertical: -SPACING.sm },
});
