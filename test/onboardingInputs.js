/** Valid texts for the "Your numbers" step, keyed by input label. */
export const VALID_NUMBERS = {
  'FTP (optional)': '250',
  Weight: '70',
  'Threshold HR': '170',
  'Max HR': '190',
  'Resting HR': '50',
};
