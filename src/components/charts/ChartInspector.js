import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampValue } from '../../utils/numbers';
import { findNearestIndex } from './axes';
import { ChartCursor } from './ChartCursor';

const DRAG_START_DISTANCE = 6;
const SCROLL_START_DISTANCE = 10;
// The default of 500 ms would ignore a finger that rests on a point before it lifts.
const MAX_TAP_DURATION_MS = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A screen reader steps through every point of a short series, and through a long one in 60 steps.
const MAX_SINGLE_STEP_POINT_COUNT = 600;
const LONG_SERIES_STEP_COUNT = 60;

/** A tap or a horizontal drag calls `onSelect(x)`. A vertical drag fails, which leaves it to the scroll view. */
function createCursorGesture(onSelect) {
  const selectEventX = ({ x }) => onSelect(x);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .onStart(selectEventX)
    .onUpdate(selectEventX);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(SCROLL_START_DISTANCE)
    .onStart(selectEventX);
  return Gesture.Race(drag, tap);
}

/** Owns the cursor of a Chart. The plot arrives as `children`, so moving the cursor does not render it. */
export function ChartInspector({
  label,
  xValues,
  layout,
  height,
  defaultIndex = null,
  renderReadout,
  describePoint,
  onLayout,
  children,
}) {
  // The selection is an x value, not an index, so that it stays on its point when the data changes.
  const [selectedValue, setSelectedValue] = useState(null);
  const hasSelection =
    selectedValue !== null && selectedValue >= xValues[0] && selectedValue <= xValues.at(-1);
  const index = hasSelection ? findNearestIndex(xValues, selectedValue) : defaultIndex;
  const gesture = useMemo(
    () =>
      createCursorGesture((x) => {
        if (layout) setSelectedValue(xValues[findNearestIndex(xValues, layout.xScale.invert(x))]);
      }),
    [layout, xValues],
  );

  function stepCursor({ nativeEvent }) {
    const pointCount = xValues.length;
    const stepSize =
      pointCount > MAX_SINGLE_STEP_POINT_COUNT ? Math.ceil(pointCount / LONG_SERIES_STEP_COUNT) : 1;
    const nextIndex =
      index === null ? 0 : index + (nativeEvent.actionName === 'increment' ? stepSize : -stepSize);
    setSelectedValue(xValues[clampValue(nextIndex, 0, pointCount - 1)]);
  }

  return (
    <>
      {renderReadout(index)}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          // iOS maps no trait to role="slider", so VoiceOver could not step the cursor.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={index === null ? undefined : describePoint(index)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepCursor}
          onLayout={onLayout}
          style={{ height, pointerEvents: layout ? 'auto' : 'none' }}
        >
          {children}
          {layout && index !== null && (
            <ChartCursor layout={layout} x={layout.xScale(xValues[index])} index={index} />
          )}
        </View>
      </GestureDetector>
    </>
  );
}
