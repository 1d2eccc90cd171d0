import { PixelRatio, StyleSheet, View } from 'react-native';
import { CARD_DESIGN_SIZE, CARD_IMAGE_SIZE } from '../../constants/shareCard';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useUnits } from '../../hooks/useProfile';
import { RADIUS } from '../../theme/layout';
import { ThemeProvider, useStyles } from '../../theme/ThemeContext';
import { buildCardContent, describeCard } from './cardContent';
import { ShareCard } from './ShareCard';

/**
 * Shows `card` in `scheme`. Under it lies a copy for `captureViewRef`, laid out at the pixel size of the
 * PNG: a capture of the preview itself would be enlarged, and so blurred, on most phones.
 */
export function ShareCardPreview({ card, scheme, captureViewRef }) {
  const styles = useStyles(createStyles);
  const [width, onLayout] = useLayoutWidth();
  const content = buildCardContent(card, useUnits());
  return (
    <View accessible role="img" aria-label={describeCard(content)} style={styles.frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ThemeProvider scheme={scheme}>
          <ShareCard
            ref={captureViewRef}
            card={card}
            content={content}
            width={CARD_IMAGE_SIZE.width / PixelRatio.get()}
          />
        </ThemeProvider>
      </View>
      <View aria-hidden style={styles.preview} onLayout={onLayout}>
        <ThemeProvider scheme={scheme}>
          {width > 0 && <ShareCard card={card} content={content} width={width} />}
        </ThemeProvider>
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.outline },
  preview: { aspectRatio: CARD_DESIGN_SIZE.width / CARD_DESIGN_SIZE.height, backgroundColor: colors.surface },
});
