import { MISSING_VALUE } from '../utils/formatNumbers';
import { AppText } from './AppText';

/** A formatted number with a smaller, fainter unit. A missing value is faint and has no unit. */
export function Figure({ value, unit, variant = 'figure', color, ...textProps }) {
  const isMissing = value === MISSING_VALUE;
  return (
    <AppText variant={variant} color={isMissing ? 'onSurfaceTertiary' : color} {...textProps}>
      {value}
      {Boolean(unit) && !isMissing && (
        <AppText variant="caption" color="onSurfaceTertiary" style={UNIT_STYLE}>{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}

// A nested text with its own line height would override that of the figure.
const UNIT_STYLE = { lineHeight: undefined };
