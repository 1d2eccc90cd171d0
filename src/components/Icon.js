import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SPORTS } from '../constants/sports';
import { useColor } from '../theme/ThemeContext';

export const ICON_FONT_FILES = { ...Ionicons.font, ...MaterialCommunityIcons.font };

const MAX_FONT_SCALE = 1.7;

/** A decorative glyph. `name` is an Ionicons name or a key of SPORTS. Set `scalesWithText` beside a label. */
export function Icon({ name, size = 20, color = 'onSurfaceSecondary', scalesWithText = false, style }) {
  const IconSet = name in SPORTS ? MaterialCommunityIcons : Ionicons;
  return (
    <IconSet
      name={SPORTS[name]?.icon ?? name}
      size={size}
      color={useColor(color)}
      allowFontScaling={scalesWithText}
      maxFontSizeMultiplier={scalesWithText ? MAX_FONT_SCALE : 1}
      style={style}
      aria-hidden
    />
  );
}
