/** How each status of an import result is shown. Skipped files are only counted. */
export const RESULT_STATUSES = {
  saved: { label: 'Imported', countLabel: 'Imported', icon: 'checkmark-circle', color: 'statusSuccess' },
  duplicate: { label: 'Duplicate', countLabel: 'Duplicates', icon: 'copy', color: 'statusWarning' },
  failed: { label: 'Failed', countLabel: 'Failed', icon: 'close-circle', color: 'statusError' },
};
