export const BACKUP_ERROR_MESSAGES = {
  foreign: 'This file isn’t a Formline backup. Look for one whose name ends in .formline.',
  newer: 'This backup was saved by a newer version of Formline. Update the app, then try again.',
  damaged: 'This backup is damaged or incomplete. Try another copy, or an earlier backup.',
};
