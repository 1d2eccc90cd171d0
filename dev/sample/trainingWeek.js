// The sample athlete's week. A step is `[minutes, intensity]`, with intensity as a fraction of threshold.
function repeatSteps(repeatCount, steps) {
  return Array.from({ length: repeatCount }, () => steps).flat();
}

/** Indexed by Date#getDay; null is a day off. */
export const TRAINING_WEEK = [
  {
    sport: 'run',
    startMin: 535,
    steps: [
      [10, 0.76],
      [45, 0.83],
      [14, 1],
      [6, 0.74],
    ],
  },
  {
    sport: 'ride',
    startMin: 1084,
    steps: [
      [18, 0.6],
      ...repeatSteps(3, [
        [10, 0.98],
        [5, 0.55],
      ]),
      [1, 1.4],
      [16, 0.6],
    ],
  },
  {
    sport: 'run',
    startMin: 1070,
    steps: [
      [12, 0.78],
      ...repeatSteps(4, [
        [4, 1.04],
        [2, 0.7],
      ]),
      [8, 0.76],
    ],
  },
  {
    sport: 'ride',
    startMin: 1110,
    isIndoor: true,
    steps: [
      [15, 0.58],
      ...repeatSteps(4, [
        [5, 1.12],
        [4, 0.5],
      ]),
      [9, 0.55],
    ],
  },
  {
    sport: 'swim',
    startMin: 740,
    steps: [
      [10, 0.78],
      ...repeatSteps(4, [
        [6, 0.92],
        [2, 0.7],
      ]),
      [6, 0.75],
    ],
  },
  null,
  {
    sport: 'ride',
    startMin: 555,
    steps: [
      [50, 0.66],
      [22, 0.9],
      [40, 0.67],
      [12, 0.96],
      [40, 0.65],
    ],
  },
];

/** Multiplies step durations: three weeks of rising volume, then a recovery week. */
export const WEEK_VOLUMES = [0.92, 1, 1.1, 0.62];
