/** Display name and MaterialCommunityIcons glyph of each sport. The key is also its palette token. */
export const SPORTS = {
  ride: { label: 'Ride', icon: 'bike' },
  run: { label: 'Run', icon: 'run' },
  swim: { label: 'Swim', icon: 'swim' },
  other: { label: 'Other', icon: 'dumbbell' },
};

export const ALL_SPORTS = Object.keys(SPORTS);

/** The sports that a profile can contain and that can be recommended. */
export const TRAINING_SPORTS = ['ride', 'run', 'swim'];
