/** The description of each RPE from 1 to 10. */
export const EFFORT_DESCRIPTIONS = [
  'Very easy',
  'Easy',
  'Easy, could chat',
  'Comfortable',
  'Moderate',
  'Steady, short sentences',
  'Hard',
  'Very hard, a few words',
  'Near the limit',
  'All out',
];
