import { useMemo } from 'react';
import { SEC_PER_HOUR, SEC_PER_MIN } from '../../constants/time';
import { scaleToTotal } from '../../metrics/zones';
import { useTheme } from '../../theme/ThemeContext';
import { formatClockMinutes, formatNumber } from '../../utils/formatNumbers';
import { formatWeekLabel } from '../../utils/formatWeeks';
import { sumValues } from '../../utils/numbers';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { TrendChart } from './TrendChart';

const EASY_ZONE_COUNT = 2;

/** Rounds `zoneSec` to whole minutes whose sum is the rounded total. */
function roundToMinutes(zoneSec) {
  const totalMin = Math.round(sumValues(zoneSec) / SEC_PER_MIN);
  return totalMin === 0 ? zoneSec.map(() => 0) : scaleToTotal(zoneSec, totalMin);
}

export function ZoneTimeCard({ trends }) {
  const { weekStartDates, weeklyZoneSec, today } = trends;
  const { zones: zoneColors } = useTheme().colors;
  const panels = useMemo(() => {
    const series = weeklyZoneSec.map((weeklySec, zoneIndex) => ({
      type: 'bar',
      values: weeklySec.map((durationSec) => durationSec / SEC_PER_HOUR),
      color: zoneColors[zoneIndex],
    }));
    return [{ height: 96, series, formatTick: (hours) => `${hours} h` }];
  }, [weeklyZoneSec, zoneColors]);
  const zoneTotalsSec = weeklyZoneSec.map(sumValues);
  const easyPercent = formatNumber(
    (100 * sumValues(zoneTotalsSec.slice(0, EASY_ZONE_COUNT))) / sumValues(zoneTotalsSec),
  );

  function getReadout(index) {
    const zoneMin = roundToMinutes(weeklyZoneSec.map((weeklySec) => weeklySec[index]));
    return {
      stat: {
        label: formatWeekLabel(weekStartDates[index], today),
        value: formatClockMinutes(sumValues(zoneMin)),
        unit: 'h',
      },
      items: zoneMin.map((durationMin, zoneIndex) => ({
        label: `Z${zoneIndex + 1}`,
        value: formatClockMinutes(durationMin),
        color: zoneColors[zoneIndex],
      })),
      itemWidth: 40,
    };
  }

  return (
    <Card>
      <CardHeader icon="layers-outline" title="Time in zones" detail={`${easyPercent}% in Z1–Z2`} />
      <TrendChart
        label={`Time in zones chart. ${easyPercent}% of the time was in zones 1 and 2.`}
        dates={weekStartDates}
        panels={panels}
        getReadout={getReadout}
      />
    </Card>
  );
}
