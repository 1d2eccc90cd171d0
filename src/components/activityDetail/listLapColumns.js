import { formatDuration, formatNumber, measurePaceOrSpeed, MISSING_VALUE } from '../../utils/formatNumbers';
import { getUnit, usesPace } from '../../utils/units';

/**
 * Lists the columns of a lap table as `{ label, unit, formatLap(lap) }`: time, distance, power or pace, and
 * heart rate. A column for which no lap has a value is left out.
 */
export function listLapColumns(laps, sport, units) {
  const hasValues = (field) => laps.some((lap) => lap[field]);
  const distanceUnit = getUnit('distance', units, sport);
  const time = { label: 'Time', unit: '', formatLap: (lap) => formatDuration(lap.movingSec) };
  const distance = {
    label: 'Distance',
    unit: distanceUnit.label,
    formatLap: ({ distanceM }) =>
      distanceM === null
        ? MISSING_VALUE
        : formatNumber(distanceM / distanceUnit.size, sport === 'swim' ? 0 : 2),
  };
  const power = { label: 'Power', unit: 'W', formatLap: (lap) => formatNumber(lap.avgPowerW) };
  const paceOrSpeed = {
    label: usesPace(sport) ? 'Pace' : 'Speed',
    unit: measurePaceOrSpeed(null, units, sport).unit,
    formatLap: ({ distanceM, movingSec }) =>
      measurePaceOrSpeed(distanceM && movingSec ? distanceM / movingSec : null, units, sport).value,
  };
  const heartRate = { label: 'HR', unit: 'bpm', formatLap: (lap) => formatNumber(lap.avgHr) };

  const availablePower = hasValues('avgPowerW') && power;
  const availablePace = hasValues('distanceM') && paceOrSpeed;
  return [
    time,
    hasValues('distanceM') && distance,
    usesPace(sport) ? availablePace || availablePower : availablePower || availablePace,
    hasValues('avgHr') && heartRate,
  ].filter(Boolean);
}
