import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../AppText';
import { TITLE_HEIGHT, Y_AXIS_WIDTH } from './layout';

const LABEL_HEIGHT = TEXT_STYLES.axis.lineHeight;
// A label's width is an estimate, which wide letters exceed at large text sizes.
const X_LABEL_PADDING = 6;

function Label({ text, color = 'onSurfaceTertiary', align, ...frame }) {
  return (
    <AppText variant="axis" color={color} align={align} numberOfLines={1} style={[styles.label, frame]}>
      {text}
    </AppText>
  );
}

/** The tick labels of both axes, and the names of the panels and bands. */
export function ChartLabels({ layout }) {
  const { plotWidth, plotHeight, panels, xLabels } = layout;
  return (
    <View aria-hidden style={styles.overlay}>
      {panels.map((panel) => (
        <Fragment key={panel.top}>
          {panel.title && <Label {...panel.title} left={0} top={panel.top - TITLE_HEIGHT} />}
          {panel.ticks.map(({ y, label }) => (
            <Label
              key={y}
              text={label}
              align="right"
              left={plotWidth}
              top={y - LABEL_HEIGHT / 2}
              width={Y_AXIS_WIDTH}
            />
          ))}
          {panel.bands
            .filter(({ label }) => label)
            .map(({ label, top, height, labelEdge }) => (
              <Label
                key={label}
                text={label}
                color="onSurfaceSecondary"
                left={SPACING.xs}
                top={labelEdge === 'bottom' ? top + height - LABEL_HEIGHT - 1 : top + 1}
              />
            ))}
        </Fragment>
      ))}
      {xLabels.map(({ label, left, width }) => (
        <Label
          key={left}
          text={label}
          align="center"
          left={left - X_LABEL_PADDING}
          top={plotHeight}
          width={width + 2 * X_LABEL_PADDING}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute' },
});
