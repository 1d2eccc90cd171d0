// The records of a multisport file are one flat list, and `session.timestamp` may not be the end. A
// session therefore owns the time from its own start to the start of the next session of its part.
import { readPositiveNumber, readUnixSec } from './fieldValues';

// FIT timestamps below 0x10000000 (July 1998) count from power-on, not from the epoch.
const MIN_ABSOLUTE_UNIX_SEC = 899_501_056;
// Records that precede `start_time` by no more than this are not part of the session.
const MAX_START_OFFSET_SEC = 30;

function readElapsedSec(session) {
  return Math.round(readPositiveNumber(session.total_elapsed_time));
}

/** Falls back to the first record for a part's first session, then to the end minus the elapsed time. */
function findStartSec(session, firstRecord) {
  const candidates = [
    readUnixSec(session.start_time),
    readUnixSec(firstRecord?.timestamp),
    readUnixSec(session.timestamp) - readElapsedSec(session),
  ];
  return candidates.find((unixSec) => unixSec >= MIN_ABSOLUTE_UNIX_SEC) ?? 0;
}

function hasTiming(session) {
  return Boolean(session.start_time || session.total_timer_time || session.total_elapsed_time);
}

/**
 * A clock correction can move `start_time` past a part's first records. They belong to the first session
 * as far back as its elapsed time reaches from its end.
 */
function findRangeStartSec({ session, part, startSec, range }, firstRecord) {
  const lastSeconds = [session.timestamp, part.records.at(-1)?.timestamp].map(
    (date) => readUnixSec(date) || 0,
  );
  const endSec = range.endSec === Infinity ? Math.max(...lastSeconds) : range.endSec;
  const rangeStartSec = Math.max(endSec - readElapsedSec(session), readUnixSec(firstRecord?.timestamp));
  return rangeStartSec < startSec - MAX_START_OFFSET_SEC ? rangeStartSec : startSec;
}

function listPartSessions(part) {
  const firstRecord = part.records.find((record) => record.timestamp);
  // The only session of a part needs no timing of its own when its records have timestamps.
  const sessions =
    part.sessions.length === 1 && firstRecord ? part.sessions : part.sessions.filter(hasTiming);
  const startSeconds = sessions.map((session, index) =>
    findStartSec(session, index === 0 ? firstRecord : null),
  );
  return sessions.map((session, index) => {
    const startSec = startSeconds[index];
    const endSec = Math.min(...startSeconds.filter((otherStartSec) => otherStartSec > startSec));
    const entry = { session, part, startSec, range: { startSec, endSec } };
    if (index === 0) entry.range.startSec = findRangeStartSec(entry, firstRecord);
    return entry;
  });
}

function isSameSession(first, second) {
  return first.startSec === second.startSec && first.session.sport === second.session.sport;
}

/**
 * Returns `{ session, part, startSec, range }` in start order, in Unix seconds. The last `range.endSec`
 * of a part is Infinity. Of repeated sessions, the one with the longest timer time is kept.
 */
export function listSessions(parts) {
  const getTimerSec = ({ session }) => readPositiveNumber(session.total_timer_time) ?? 0;
  return parts
    .flatMap(listPartSessions)
    .sort((first, second) => first.startSec - second.startSec || getTimerSec(second) - getTimerSec(first))
    .filter((entry, index, entries) => entries.findIndex((other) => isSameSession(entry, other)) === index);
}
