// `zones`, the sport tokens and `tsb` are for fills and icons; small text uses `zoneLabels` and `tsbLabel`.
// `fills` replaces a token that is dark enough for text, and so too dull for a bar, a ring or a tint.
const dark = {
  surface: '#0A1628',
  surfaceContainer: '#132036',
  surfaceContainerHigh: '#1F304D',
  surfaceSelected: '#0A1628',
  outline: '#1E3254',
  scrim: '#02070FB8',
  onSurface: '#FFFFFF',
  onSurfaceSecondary: '#B0BEC5',
  onSurfaceTertiary: '#8C9BAD',
  tint: '#FF5C93',
  buttonFill: '#D81B60',
  onButtonFill: '#FFFFFF',
  statusSuccess: '#3DDC97',
  statusWarning: '#FFC24B',
  statusError: '#FF6B5E',
  onStatusError: '#0A1628',
  infoContainer: '#172742',
  successContainer: '#172742',
  warningContainer: '#172742',
  errorContainer: '#172742',
  ctl: '#4FC3F7',
  atl: '#C792FF',
  tsb: '#FFC24B',
  tsbLabel: '#FFC24B',
  zones: ['#8FA6BF', '#4FC3F7', '#3DDC97', '#FFC24B', '#FF6B5E'],
  zoneLabels: ['#8FA6BF', '#4FC3F7', '#3DDC97', '#FFC24B', '#FF6B5E'],
  ride: '#4FC3F7',
  run: '#FF9F5A',
  swim: '#5BE0D0',
  other: '#8FA6BF',
  power: '#C792FF',
  heartRate: '#FF6B5E',
  fills: {},
};

const light = {
  surface: '#F5FBF9',
  surfaceContainer: '#FFFFFF',
  surfaceContainerHigh: '#E3F1EC',
  surfaceSelected: '#FFFFFF',
  outline: '#D6ECE2',
  scrim: '#0D1F2D66',
  onSurface: '#0D1F2D',
  onSurfaceSecondary: '#3C4F5E',
  onSurfaceTertiary: '#5B6B78',
  tint: '#22708A',
  buttonFill: '#22708A',
  onButtonFill: '#FFFFFF',
  statusSuccess: '#0B7F4F',
  statusWarning: '#9A6400',
  statusError: '#C8323C',
  onStatusError: '#FFFFFF',
  infoContainer: '#E9F5FE',
  successContainer: '#E6F9EF',
  warningContainer: '#FFF7DB',
  errorContainer: '#FFEFEF',
  ctl: '#0B72B5',
  atl: '#7B46C9',
  tsb: '#C27C00',
  tsbLabel: '#9A6400',
  zones: ['#94A7BA', '#2E9BE0', '#1FAA6B', '#F2A900', '#E5484D'],
  zoneLabels: ['#0D1F2D', '#0D1F2D', '#0D1F2D', '#0D1F2D', '#0D1F2D'],
  ride: '#1B87CC',
  run: '#E8732A',
  swim: '#12A094',
  other: '#6F8397',
  power: '#7B46C9',
  heartRate: '#C8323C',
  fills: { statusWarning: '#F2A900', tsb: '#F2A900' },
};

export const PALETTES = { dark: Object.freeze(dark), light: Object.freeze(light) };

/** Returns the "#RRGGBB" `color` with an alpha channel; `opacity` is from 0 to 1. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
