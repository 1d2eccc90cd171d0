import { Text } from 'react-native';
import { useColor } from '../../theme/ThemeContext';
import { FONTS } from '../../theme/typography';

/** Text of the card, whose `size` in points ignores the system's text size. `font` is a key of FONTS. */
export function CardText({ font = 'medium', size, color = 'onSurface', children }) {
  return (
    <Text
      allowFontScaling={false}
      style={{ fontFamily: FONTS[font], fontSize: size, color: useColor(color), includeFontPadding: false }}
    >
      {children}
    </Text>
  );
}
