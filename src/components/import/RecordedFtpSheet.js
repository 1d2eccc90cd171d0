import { useState } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { formatDate } from '../../utils/formatDates';
import { formatCount, formatNumber } from '../../utils/formatNumbers';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Figure } from '../Figure';
import { Icon } from '../Icon';
import { SheetIntro } from '../overlay/SheetIntro';
import { Touchable } from '../Touchable';

/** Lets the athlete choose among `changes`, and passes the chosen ones to `onClose`. */
export function RecordedFtpSheet({ changes, onClose }) {
  const styles = useStyles(createStyles);
  const [selectedChanges, setSelectedChanges] = useState(changes);

  function toggleChange(toggledChange) {
    playSelectionHaptic();
    setSelectedChanges(
      changes.filter((change) => selectedChanges.includes(change) !== (change === toggledChange)),
    );
  }

  function renderChange(change) {
    const isSelected = selectedChanges.includes(change);
    const dateText = `From ${formatDate(change.effectiveFrom, 'dayMonthYear')}`;
    const originText = change.isEnteredValue ? 'The FTP you entered' : 'Recorded by your device';
    return (
      <Touchable
        key={change.effectiveFrom}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${dateText}: ${change.ftpW} W. ${originText}`}
        style={styles.row}
        onPress={() => toggleChange(change)}
      >
        <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={24} color="tint" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{dateText}</AppText>
          <AppText variant="caption" color="onSurfaceTertiary">
            {originText}
          </AppText>
        </View>
        <Figure value={formatNumber(change.ftpW)} unit="W" />
      </Touchable>
    );
  }

  return (
    <>
      <SheetIntro
        title="Add to your FTP history?"
        message="Rides are scored again from each date. You can edit thresholds later in Settings."
      />
      <View>{changes.map(renderChange)}</View>
      <Button
        label={`Add ${formatCount(selectedChanges.length, 'threshold')}`}
        disabled={selectedChanges.length === 0}
        onPress={() => onClose(selectedChanges)}
      />
      <Button label="Not now" variant="secondary" onPress={() => onClose()} />
    </>
  );
}

const createStyles = (colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  text: { flex: 1 },
});
