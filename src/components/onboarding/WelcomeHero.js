import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { BrandMark } from '../BrandMark';
import { StepIntro } from './StepIntro';

// A season in outline: fitness climbs, fatigue swings around it, and both end in a taper.
const FITNESS_PATH = 'M3 112C40 110 60 96 96 92S140 92 172 78 220 64 250 54 310 34 346 26';
const FATIGUE_PATH =
  'M3 116C16 116 20 84 34 84S48 114 62 114 76 58 92 58 110 104 128 104 146 40 164 40 182 88 200 88 220 16 240 16 256 50 270 50 282 10 296 14 318 76 346 82';
// On a shorter window the drawing would push the sports below the fold.
const MIN_DRAWING_WINDOW_HEIGHT = 760;

/** The app's name and purpose. */
export function WelcomeHero() {
  const { colors } = useTheme();
  const gradientId = useId();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      <View style={styles.brand}>
        <BrandMark size={34} color={colors.tint} />
        <AppText variant="subtitle">Formline</AppText>
      </View>
      {height / fontScale >= MIN_DRAWING_WINDOW_HEIGHT && (
        <Svg width="100%" height={140} viewBox="0 0 358 140" aria-hidden>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.tint} stopOpacity={0.36} />
              <Stop offset="1" stopColor={colors.tint} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${FITNESS_PATH}V140H3Z`} fill={`url(#${gradientId})`} />
          <Path d={FATIGUE_PATH} fill="none" stroke={colors.atl} strokeOpacity={0.55} strokeWidth={1.5} />
          <Path d={FITNESS_PATH} fill="none" stroke={colors.tint} strokeWidth={4} strokeLinecap="round" />
          <Circle cx={346} cy={26} r={12} fill={colors.tint} fillOpacity={0.22} />
          <Circle cx={346} cy={26} r={6.5} fill={colors.tint} />
        </Svg>
      )}
      <StepIntro
        title="Know when to push, and when to rest"
        message="Formline turns your training and sleep into fitness, recovery and the right workout for today."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
