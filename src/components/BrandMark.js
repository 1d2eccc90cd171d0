import Svg, { Circle, Path } from 'react-native-svg';

/** The Formline mark, with the geometry of assets/images/mark.svg. It is decorative. */
export function BrandMark({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d="M6 60C19 60 21 81 34 81C48 81 53 52 69 37"
        fill="none"
        stroke={color}
        strokeWidth={11}
        strokeLinecap="round"
      />
      <Circle cx={87} cy={24} r={11} fill={color} />
    </Svg>
  );
}
