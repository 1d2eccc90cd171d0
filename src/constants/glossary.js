/** What a tap on a metric explains. */
export const GLOSSARY = {
  ctl: {
    title: 'Fitness (CTL)',
    text: 'Chronic training load is your average daily training stress over about six weeks. It climbs slowly with steady training and fades slowly when you stop.',
  },
  atl: {
    title: 'Fatigue (ATL)',
    text: 'Acute training load is your average daily training stress over about a week. It jumps after a hard day and drops quickly with rest.',
  },
  tsb: {
    title: 'Form (TSB)',
    text: 'Training stress balance is fitness minus fatigue at the start of the day. Between −10 and −30 you are building, from +5 you are fresh, and below −30 you need rest.',
  },
  tss: {
    title: 'Training stress (TSS)',
    text: 'One number for how long and how hard you trained. An hour at your threshold scores 100. Formline uses power when it can, then heart rate, then pace, then the effort you rate.',
  },
  normalizedPower: {
    title: 'Normalised power (NP)',
    text: 'The steady power that would have cost you as much as this activity did. Surges count for more, so it is higher than your average on an uneven ride.',
  },
  intensityFactor: {
    title: 'Intensity factor (IF)',
    text: 'How hard you went, compared with your threshold. 1.00 is the most you can hold for about an hour.',
  },
  vo2max: {
    title: 'VO₂max',
    text: 'An estimate of how much oxygen you can use, in ml/kg/min, from your best 5 minutes of cycling power or your best 12 minutes of running. Easy days read low, so the trend shows your best of the last 28 days.',
  },
  work: {
    title: 'Work',
    text: 'The energy you put into moving, in kilojoules: power multiplied by time. On a ride it is close to the calories you burned.',
  },
  rpe: {
    title: 'Effort (RPE)',
    text: 'How hard the activity felt to you, from 1 to 10. It sets the TSS only when power, heart rate and pace can’t.',
  },
  decoupling: {
    title: 'Aerobic decoupling',
    text: 'How much less power or speed each heartbeat gave you in the second half than in the first. Under 5% means your endurance held. Heat, hills and thirst raise it too.',
  },
  hrv: {
    title: 'Heart rate variability (HRV)',
    text: 'The variation between heartbeats while you rest. It is personal, so Formline compares it only with your own last seven days. A clear drop often means stress, illness or fatigue.',
  },
  rampRate: {
    title: 'Ramp rate',
    text: 'How much your fitness (CTL) changed in a week. Most athletes can keep up a rise of about 5 a week; more than 8 is hard to absorb.',
  },
};
