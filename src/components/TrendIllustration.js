import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

const LINE_PATH = 'M4 70C34 70 44 53 66 54S92 63 108 61 132 42 156 37 204 28 230 9';

/** A rising fitness line, for screens that have no data yet. */
export function TrendIllustration() {
  const { tint } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg width={240} height={92} viewBox="0 0 240 92" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={tint} stopOpacity={0.38} />
          <Stop offset="1" stopColor={tint} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${LINE_PATH}V92H4Z`} fill={`url(#${gradientId})`} />
      <Path d={LINE_PATH} fill="none" stroke={tint} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={230} cy={9} r={6} fill={tint} />
    </Svg>
  );
}
