import { StyleSheet, View } from 'react-native';
import { CARD_DESIGN_SIZE } from '../../constants/shareCard';
import { useTheme } from '../../theme/ThemeContext';
import { BrandMark } from '../BrandMark';
import { IconBadge } from '../IconBadge';
import { ZoneBar } from '../ZoneBar';
import { CardGlow } from './CardGlow';
import { CardLevel } from './CardLevel';
import { CardText } from './CardText';
import { CardTrace } from './CardTrace';

const PADDING = 26;
const COLUMN_COUNT = 4;

/** The card of `card` (from useShareCard) and its `content`, laid out at `width` in the current theme. */
export function ShareCard({ card: { activity, zoneSec, trace }, content, width, ref }) {
  const { colors } = useTheme();
  const { title, dateText, headline, subline, stats, level } = content;
  const scale = width / CARD_DESIGN_SIZE.width;
  const height = CARD_DESIGN_SIZE.height * scale;
  const innerWidth = width - 2 * PADDING * scale;

  return (
    <View ref={ref} collapsable={false} style={{ width, height, backgroundColor: colors.surface }}>
      <CardGlow width={width} height={height} />
      <View style={[styles.content, { padding: PADDING * scale }]}>
        <View style={[styles.row, { gap: 10 * scale }]}>
          <IconBadge name={activity.sport} color={activity.sport} size={42 * scale} />
          <View>
            <CardText font="semiBold" size={19 * scale}>
              {title}
            </CardText>
            <CardText size={13 * scale} color="onSurfaceTertiary">
              {dateText}
            </CardText>
          </View>
        </View>

        <View>
          <CardText font="figure" size={74 * scale}>
            {headline.value}
            {Boolean(headline.unit) && (
              <CardText size={24 * scale} color="onSurfaceTertiary">{` ${headline.unit}`}</CardText>
            )}
          </CardText>
          <View style={[styles.baselineRow, { gap: 12 * scale, marginTop: -6 * scale }]}>
            {Boolean(subline.value) && (
              <CardText font="figure" size={29 * scale} color="onSurfaceSecondary">
                {subline.value}
              </CardText>
            )}
            <CardText size={17 * scale} color="onSurfaceTertiary">
              {subline.detail}
            </CardText>
          </View>
        </View>

        {trace && (
          <CardTrace values={trace} width={innerWidth} height={68 * scale} strokeWidth={1.5 * scale} />
        )}
        {!trace && level && <CardLevel {...level} scale={scale} />}

        <View style={[styles.row, stats.length === COLUMN_COUNT ? styles.spread : { gap: 36 * scale }]}>
          {stats.map(({ label, value, unit }) => (
            <View key={label}>
              <CardText font="figure" size={25 * scale}>
                {value}
                {Boolean(unit) && (
                  <CardText size={13 * scale} color="onSurfaceTertiary">{` ${unit}`}</CardText>
                )}
              </CardText>
              <CardText size={12.5 * scale} color="onSurfaceTertiary">
                {label}
              </CardText>
            </View>
          ))}
        </View>

        {zoneSec && <ZoneBar zoneSec={zoneSec} height={10 * scale} style={{ gap: 2 * scale }} />}

        <View style={[styles.row, { gap: 6 * scale }]}>
          <BrandMark size={20 * scale} color={colors.tint} />
          <CardText font="bold" size={16 * scale}>
            Formline
          </CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center' },
  baselineRow: { flexDirection: 'row', alignItems: 'baseline' },
  spread: { justifyContent: 'space-between' },
});
