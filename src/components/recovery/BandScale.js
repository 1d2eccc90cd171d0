import { StyleSheet, View } from 'react-native';
import { BAND_MINIMUMS } from '../../metrics/recovery';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { BANDS } from './recoveryText';

const BAND_RANGES = BAND_MINIMUMS.map(({ band, minScore }, bandIndex) => ({
  band,
  range: `${minScore}–${bandIndex === 0 ? 100 : BAND_MINIMUMS[bandIndex - 1].minScore - 1}`,
})).reverse();

/** The score range of each band, lowest first, with `activeBand` filled. */
export function BandScale({ activeBand }) {
  return (
    <View style={styles.scale}>
      {BAND_RANGES.map(({ band, range }) => (
        <View accessible key={band} style={styles.band}>
          <ProgressBar fraction={band === activeBand ? 1 : 0} color={BANDS[band].color} height={6} />
          <AppText variant="axis" color={band === activeBand ? 'onSurface' : 'onSurfaceTertiary'}>
            {`${BANDS[band].label}\n${range}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: SPACING.xs },
  band: { flex: 1, gap: SPACING.xs },
});
