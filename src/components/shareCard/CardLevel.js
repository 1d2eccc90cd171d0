import { View } from 'react-native';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { CardText } from './CardText';

const MAX_STEP_HEIGHT = 60;

/** `stepCount` rising steps in the zone colours, with `step` highlighted, for an activity without a trace. */
export function CardLevel({ step, stepCount, caption, scale }) {
  const { colors } = useTheme();

  function getStepStyle(stepIndex) {
    const color = colors.zones[Math.floor((stepIndex / stepCount) * colors.zones.length)];
    return {
      flex: 1,
      height: (0.2 + (0.8 * stepIndex) / (stepCount - 1)) * MAX_STEP_HEIGHT * scale,
      borderRadius: 5 * scale,
      backgroundColor: stepIndex + 1 === step ? color : applyOpacity(color, 0.22),
    };
  }

  return (
    <View style={{ gap: 8 * scale }}>
      <View style={{ flexDirection: 'row', alignItems: 'flex-end', gap: 4 * scale }}>
        {Array.from({ length: stepCount }, (_, stepIndex) => (
          <View key={stepIndex} style={getStepStyle(stepIndex)} />
        ))}
      </View>
      <CardText font="semiBold" size={13 * scale} color="onSurfaceSecondary">
        {caption}
      </CardText>
    </View>
  );
}
