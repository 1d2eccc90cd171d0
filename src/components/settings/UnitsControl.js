import { SegmentedControl } from '../SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function UnitsControl({ value, onChange }) {
  return <SegmentedControl label="Units" options={UNIT_OPTIONS} value={value} onChange={onChange} />;
}
