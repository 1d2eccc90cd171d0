import { Canvas, DashPathEffect, LinearGradient, Path, Rect } from '@shopify/react-native-skia';
import { Fragment, memo } from 'react';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';

const BAND_OPACITY = 0.14;
const GRADIENT_OPACITY = 0.35;
const DASH_INTERVALS = [3, 5];

function Shape({ shape, color, panel }) {
  const { path, paint, opacity = 1, strokeWidth, isDashed } = shape;
  if (paint === 'fill') return <Path path={path} color={color} opacity={opacity} />;
  if (paint === 'gradient') {
    return (
      <Path path={path}>
        <LinearGradient
          start={{ x: 0, y: panel.top }}
          end={{ x: 0, y: panel.bottom }}
          colors={[applyOpacity(color, GRADIENT_OPACITY), applyOpacity(color, 0)]}
        />
      </Path>
    );
  }
  return (
    <Path
      path={path}
      color={color}
      opacity={opacity}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
    >
      {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
    </Path>
  );
}

/** Draws the grid lines, bands and series of every panel on one canvas. Each render parses every path again. */
export const ChartCanvas = memo(function ChartCanvas({ layout }) {
  // React context does not reach the children of a Canvas, so colours are resolved here.
  const { colors } = useTheme();
  const resolveColor = (color) => colors[color] ?? color;
  const { plotWidth, plotHeight, panels } = layout;
  return (
    <Canvas style={{ width: plotWidth, height: plotHeight }}>
      {panels.map((panel) => (
        <Fragment key={panel.top}>
          {panel.ticks.map(({ y }) => (
            <Rect key={y} x={0} y={y - 0.5} width={plotWidth} height={1} color={colors.outline} />
          ))}
          {panel.bands.map(({ top, height, color }, bandIndex) => (
            <Rect
              key={bandIndex}
              x={0}
              y={top}
              width={plotWidth}
              height={height}
              color={applyOpacity(resolveColor(color), BAND_OPACITY)}
            />
          ))}
          {panel.shapes.map((shape, shapeIndex) => (
            <Shape key={shapeIndex} shape={shape} color={resolveColor(shape.color)} panel={panel} />
          ))}
        </Fragment>
      ))}
    </Canvas>
  );
});
