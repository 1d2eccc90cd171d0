import { formatActivityTitle } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SheetIntro } from '../overlay/SheetIntro';
import { EffortScale } from './EffortScale';

/** Asks for the RPE of `activity` and passes it to `onClose`. */
export function EffortSheet({ activity, onClose }) {
  return (
    <>
      <SheetIntro
        title="How hard was it?"
        message={`Rate your ${formatActivityTitle(activity).toLowerCase()} as a whole, and it will count towards your training load.`}
      />
      <EffortScale value={activity.rpe} onSelect={onClose} />
      <AppText variant="caption" color="onSurfaceTertiary" align="center">
        1 very easy · 5 moderate · 7 hard · 10 all out
      </AppText>
      <Button label="Cancel" variant="secondary" onPress={() => onClose()} />
    </>
  );
}
