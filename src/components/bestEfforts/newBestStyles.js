import { RECENT_DAY_COUNT } from '../../metrics/effortRecords';

/** The appearance of each `newBest` mark, the higher rank first. */
export const NEW_BEST_STYLES = {
  allTime: { label: 'New all-time best', icon: 'trophy', color: 'statusWarning' },
  recent: { label: `New ${RECENT_DAY_COUNT}-day best`, icon: 'medal', color: 'statusSuccess' },
};
