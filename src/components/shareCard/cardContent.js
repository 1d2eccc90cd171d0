// The wording of the card. Only what was measured appears, so no figure is ever a dash.
import { EFFORT_DESCRIPTIONS } from '../../constants/effort';
import { ZONE_NAMES } from '../../constants/labels';
import { SPORTS } from '../../constants/sports';
import { isUnrated } from '../../metrics/tss';
import { formatDate } from '../../utils/formatDates';
import {
  formatDuration,
  formatMeasure,
  formatNumber,
  joinDetails,
  measureDistance,
  measurePaceOrSpeed,
} from '../../utils/formatNumbers';

const MAX_STAT_COUNT = 4;

function listStats(activity) {
  const { tss, intensityFactor, avgPowerW, avgHr, rpe } = activity;
  return [
    !isUnrated(activity) && { label: 'TSS', value: formatNumber(tss) },
    intensityFactor && { label: 'IF', value: formatNumber(intensityFactor, 2) },
    avgPowerW && { label: 'Avg power', value: formatNumber(avgPowerW), unit: 'W' },
    avgHr && { label: 'Avg HR', value: formatNumber(avgHr), unit: 'bpm' },
    rpe && { label: 'Effort', value: formatNumber(rpe), unit: '/10' },
  ]
    .filter(Boolean)
    .slice(0, MAX_STAT_COUNT);
}

/** Returns the step of a scale that stands in for a trace: the zone of the average, else the effort. */
function findLevel({ averageZone, activity: { rpe } }) {
  if (averageZone) {
    const caption = `Average in Z${averageZone} ${ZONE_NAMES[averageZone - 1]}`;
    return { step: averageZone, stepCount: ZONE_NAMES.length, caption };
  }
  return rpe && { step: rpe, stepCount: EFFORT_DESCRIPTIONS.length, caption: EFFORT_DESCRIPTIONS[rpe - 1] };
}

/** Returns `{ title, dateText, headline, subline, stats, level }`. The distance leads, else the duration. */
export function buildCardContent(card, units) {
  const { sport, localDate, distanceM, movingSec } = card.activity;
  const durationText = formatDuration(movingSec);
  return {
    title: sport === 'other' ? 'Workout' : SPORTS[sport].label,
    dateText: formatDate(localDate, 'longWithYear'),
    headline: distanceM ? measureDistance(distanceM, units, sport) : { value: durationText },
    subline: distanceM
      ? {
          value: durationText,
          detail: formatMeasure(measurePaceOrSpeed(distanceM / movingSec, units, sport)),
        }
      : { detail: 'Duration' },
    stats: listStats(card.activity),
    level: findLevel(card),
  };
}

/** Returns what a screen reader says for the card's `content`. */
export function describeCard({ title, dateText, headline, subline, stats }) {
  const joinWords = (...words) => words.filter(Boolean).join(' ');
  return joinDetails(
    `Share card: ${title}`,
    dateText,
    joinWords(headline.value, headline.unit),
    subline.value,
    ...stats.map(({ label, value, unit }) => joinWords(label, value, unit)),
  );
}
