import { Controller } from 'react-hook-form';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { formatNumber } from '../../utils/formatNumbers';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

const SENSORS = [
  { name: 'usesPower', label: 'Use power', icon: 'flash', color: 'power', column: 'avgPowerW', unit: 'W' },
  {
    name: 'usesHr',
    label: 'Use heart rate',
    icon: 'heart',
    color: 'heartRate',
    column: 'avgHr',
    unit: 'bpm',
  },
];

/** A switch for each sensor that the recorded `activity` has. */
export function SensorFields({ control, activity }) {
  const { colors } = useTheme();
  const sensors = SENSORS.filter(({ column }) => activity[column] !== null);
  if (sensors.length === 0) return null;
  return (
    <ListGroup footnote="Switch off a faulty sensor to leave it out of TSS, zones and best efforts. Its data is kept.">
      {sensors.map(({ name, label, icon, color, column, unit }) => (
        <ListRow
          key={name}
          icon={icon}
          iconColor={color}
          label={label}
          description={`Average ${formatNumber(activity[column])} ${unit}`}
        >
          <Controller
            control={control}
            name={name}
            render={({ field }) => (
              <Switch
                // The native Switch ignores aria-label.
                accessibilityLabel={label}
                value={field.value}
                onValueChange={field.onChange}
                trackColor={{ false: colors.onSurfaceTertiary, true: colors.statusSuccess }}
                thumbColor={colors.onButtonFill}
              />
            )}
          />
        </ListRow>
      ))}
    </ListGroup>
  );
}
