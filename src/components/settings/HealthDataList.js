import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

const DATA_TYPES = [
  {
    icon: 'pulse',
    iconColor: 'statusSuccess',
    label: 'HRV and sleep',
    description: 'For your daily recovery score',
  },
  {
    icon: 'stopwatch',
    iconColor: 'ctl',
    label: 'Workouts',
    description: 'With heart rate, power and distance, for your load',
  },
  {
    icon: 'heart',
    iconColor: 'heartRate',
    label: 'Resting heart rate',
    description: 'For your recovery trends',
  },
  { icon: 'scale', iconColor: 'atl', label: 'Weight', description: 'For your cycling VO₂max' },
];

/** What Formline reads from the health store, and why. */
export function HealthDataList({ title }) {
  return (
    <ListGroup
      title={title}
      footnote="Formline only reads, and nothing leaves this phone. You can revoke access at any time in your phone’s settings."
    >
      {DATA_TYPES.map((dataType) => (
        <ListRow key={dataType.label} {...dataType} />
      ))}
    </ListGroup>
  );
}
