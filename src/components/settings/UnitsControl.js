import { SegmentedControl } from '../SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
const COMPACT_OPTIONS = [
  { value: 'metric', label: 'kg, km' },
  { value: 'imperial', label: 'lb, mi' },
];

/** `isCompact` selects labels that can wrap in half a row. */
export function UnitsControl({ value, onChange, isCompact = false }) {
  const options = isCompact ? COMPACT_OPTIONS : UNIT_OPTIONS;
  return <SegmentedControl label="Units" options={options} value={value} onChange={onChange} />;
}
