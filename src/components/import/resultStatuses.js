/** How each status of an import result is shown. Skipped files are only counted. */
export const RESULT_STATUSES = {
  saved: { label: 'Imported', pluralLabel: 'Imported', icon: 'checkmark-circle', color: 'statusSuccess' },
  duplicate: { label: 'Duplicate', pluralLabel: 'Duplicates', icon: 'copy', color: 'statusWarning' },
  failed: { label: 'Failed', pluralLabel: 'Failed', icon: 'close-circle', color: 'statusError' },
};
