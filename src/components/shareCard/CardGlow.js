import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

/** The card's background: the tint fading from the top right corner. */
export function CardGlow({ width, height }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id="cardGlow"
          gradientUnits="objectBoundingBox"
          cx="100%"
          cy="0%"
          fx="100%"
          fy="0%"
          r="85%"
        >
          <Stop offset={0} stopColor={colors.tint} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors.tint} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#cardGlow)" />
    </Svg>
  );
}
