import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { parsePreviewValue, weeklyHoursField } from '../../forms/athleteFields';
import { computeStartingLoad } from '../../metrics/dailyLoad';
import { SPACING } from '../../theme/layout';
import { formatNumber } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { NumberField } from '../form/NumberField';
import { Stat } from '../Stat';

/** The field `startingWeeklyHours`, beside the CTL that results from it. */
export function StartingFitnessCard({ control }) {
  const hoursText = useWatch({ control, name: 'startingWeeklyHours' });
  const { ctl } = computeStartingLoad(parsePreviewValue(weeklyHoursField, hoursText));
  return (
    <Card>
      <CardHeader icon="trending-up" title="Starting fitness" detail="Optional" />
      <AppText color="onSurfaceSecondary">
        How much did you train in a typical week before your first activity in Formline? Leave it empty to
        start from zero.
      </AppText>
      <View style={styles.row}>
        <View style={styles.input}>
          <NumberField
            control={control}
            name="startingWeeklyHours"
            label="Weekly training"
            unit="h"
            allowsDecimals
          />
        </View>
        <Stat label="Fitness CTL" value={formatNumber(ctl, 1)} color="ctl" glossaryKey="ctl" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  input: { flex: 1 },
});
