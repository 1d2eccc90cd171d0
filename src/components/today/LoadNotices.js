import { formatDate } from '../../utils/formatDates';
import { Banner } from '../Banner';

/** The notices that change how the day's advice should be read, and so come before it. */
export function LoadNotices({ load }) {
  if (load.warnings.includes('highFatigue')) {
    return (
      <Banner
        tone="error"
        title="High fatigue"
        message="Your form is below −30. Rest before your next hard day."
      />
    );
  }
  if (load.breakStartDate === null) return null;
  return (
    <Banner
      tone="info"
      title={`No activities since ${formatDate(load.breakStartDate, 'dayMonthYear')}`}
      message="Your load has faded since then. Add recent training to bring it up to date."
    />
  );
}
