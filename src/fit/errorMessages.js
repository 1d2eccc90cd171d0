export const FIT_ERROR_MESSAGES = {
  notFit: 'Not a FIT file',
  unreadable: 'Could not read file',
  tooMuchData: 'File holds far more data than a 24-hour activity',
  noActivity: 'No activity found',
  tooLong: 'Activity is longer than 24 hours',
  tooShort: 'Activity is shorter than 1 minute',
  invalidStart: 'Activity has no valid start date',
};
