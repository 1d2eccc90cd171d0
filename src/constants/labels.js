export const ZONE_NAMES = ['Recovery', 'Endurance', 'Tempo', 'Threshold', 'VO₂max'];

export const TSS_SOURCE_LABELS = { power: 'power', hr: 'heart rate', pace: 'pace', rpe: 'effort' };

/** The everyday word and the abbreviation of each load metric. The key is also its palette token. */
export const LOAD_METRICS = {
  ctl: { name: 'Fitness', abbreviation: 'CTL' },
  atl: { name: 'Fatigue', abbreviation: 'ATL' },
  tsb: { name: 'Form', abbreviation: 'TSB' },
};
