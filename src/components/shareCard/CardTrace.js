import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

// The lowest value stays above the bottom edge, so that the fill shows under the whole line.
const LINE_HEIGHT_SHARE = 0.8;

/** A filled line through `values`, without axes. */
export function CardTrace({ values, width, height, strokeWidth }) {
  const { colors } = useTheme();
  const xScale = scaleLinear([0, values.length - 1], [strokeWidth, width - strokeWidth]);
  const yScale = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [height * LINE_HEIGHT_SHARE, strokeWidth],
  );
  const buildArea = area((_, index) => xScale(index), height, yScale);
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="cardTrace" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.tint} stopOpacity={0.35} />
          <Stop offset={1} stopColor={colors.tint} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildArea(values)} fill="url(#cardTrace)" />
      <Path
        d={buildArea.lineY1()(values)}
        fill="none"
        stroke={colors.tint}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
