import { Text } from 'react-native';
import { useColor } from '../theme/ThemeContext';
import { TEXT_STYLES } from '../theme/typography';

// Text that is already large, or that must fit a plot, grows less with the system's text size.
const MAX_FONT_SCALES = { title: 1.4, subtitle: 1.6, heading: 1.8, figure: 1.5, figureLarge: 1.2, axis: 1.2 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` is a key of TEXT_STYLES; `color` is a palette token or a literal colour. */
export function AppText({ variant = 'body', color = 'onSurface', align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: useColor(color), textAlign: align }, style]}
      {...textProps}
    />
  );
}
