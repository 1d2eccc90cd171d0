import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { formatHoursAndMinutes, formatNumber, joinDetails } from '../../utils/formatNumbers';
import { formatWeekTitle } from '../../utils/formatWeeks';
import { AppText } from '../AppText';

export const WeekHeader = memo(function WeekHeader({ weekStartDate, movingSec, tss, today }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong">
        {formatWeekTitle(weekStartDate, today)}
      </AppText>
      <AppText color="onSurfaceTertiary">
        {joinDetails(formatHoursAndMinutes(movingSec), `${formatNumber(tss)} TSS`)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 2,
    paddingBottom: SPACING.sm,
  },
});
