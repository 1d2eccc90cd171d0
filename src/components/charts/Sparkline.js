import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useColor } from '../../theme/ThemeContext';

const STROKE_WIDTH = 2;
// A change that rounds to zero must look flat.
const MIN_VALUE_SPAN = 1;

function buildPath(values, width, height) {
  const presentValues = values.filter((value) => value !== null);
  const [minimum, maximum] = [Math.min(...presentValues), Math.max(...presentValues)];
  const padding = Math.max(0, MIN_VALUE_SPAN - (maximum - minimum)) / 2;
  const xScale = scaleLinear([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const yScale = scaleLinear([minimum - padding, maximum + padding], [height - STROKE_WIDTH, STROKE_WIDTH]);
  return line((_, index) => xScale(index), yScale).defined((value) => value !== null)(values);
}

/** A decorative line through `values` (null is a gap) that fills the width of its parent. */
export function Sparkline({ values, color, height = 24 }) {
  const [width, onLayout] = useLayoutWidth();
  const stroke = useColor(color);
  const path = width > 0 ? buildPath(values, width, height) : null;
  return (
    <View aria-hidden style={{ height }} onLayout={onLayout}>
      {path !== null && (
        <Svg width={width} height={height}>
          <Path
            d={path}
            fill="none"
            stroke={stroke}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
