import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColor, useFillColor } from '../../theme/ThemeContext';
import { formatNumber } from '../../utils/formatNumbers';
import { Figure } from '../Figure';

const SIZE = 104;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const FILL_MS = 700;
const MAX_SCORE = 100;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring filled to `score`, or empty for null. withTiming skips the motion when the system reduces it. */
export function ScoreRing({ score, color }) {
  const trackColor = useColor('surfaceContainerHigh');
  const fillColor = useFillColor(color);
  const fraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));
  useEffect(() => {
    fraction.set(withTiming((score ?? 0) / MAX_SCORE, { duration: FILL_MS }));
  }, [fraction, score]);

  return (
    <View style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={trackColor} />
          {score > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={fillColor}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <Figure variant="figureLarge" value={formatNumber(score)} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
