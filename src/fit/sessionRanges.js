// The records of a multisport file are one flat list, and `session.timestamp` may not be the end. A
// session therefore owns the time from its own start to the start of the next session of its part.
import { readPositiveNumber, readUnixSec } from './fieldValues';

// FIT timestamps below 0x10000000 (July 1998) count from power-on, not from the epoch.
const MIN_ABSOLUTE_UNIX_SEC = 899_501_056;

/** Falls back to the first record for a part's first session, then to the end minus the elapsed time. */
function findStartSec(session, firstRecord) {
  const elapsedSec = Math.round(readPositiveNumber(session.total_elapsed_time));
  const candidates = [
    readUnixSec(session.start_time),
    readUnixSec(firstRecord?.timestamp),
    readUnixSec(session.timestamp) - elapsedSec,
  ];
  return candidates.find((unixSec) => unixSec >= MIN_ABSOLUTE_UNIX_SEC) ?? 0;
}

function hasTiming(session) {
  return Boolean(session.start_time || session.total_timer_time || session.total_elapsed_time);
}

function listPartSessions(part) {
  const firstRecord = part.records.find((record) => record.timestamp);
  const sessions = part.sessions.filter(hasTiming);
  const startSeconds = sessions.map((session, index) =>
    findStartSec(session, index === 0 ? firstRecord : null),
  );
  return sessions.map((session, index) => {
    const startSec = startSeconds[index];
    const endSec = Math.min(...startSeconds.filter((otherStartSec) => otherStartSec > startSec));
    return { session, part, range: { startSec, endSec } };
  });
}

function isSameSession(first, second) {
  return first.range.startSec === second.range.startSec && first.session.sport === second.session.sport;
}

/**
 * Returns `{ session, part, range }` in start order, where `range` is in Unix seconds and the last
 * `endSec` of a part is Infinity. Of repeated sessions, the one with the longest timer time is kept.
 */
export function listSessions(parts) {
  const getTimerSec = ({ session }) => readPositiveNumber(session.total_timer_time) ?? 0;
  return parts
    .flatMap(listPartSessions)
    .sort(
      (first, second) =>
        first.range.startSec - second.range.startSec || getTimerSec(second) - getTimerSec(first),
    )
    .filter((entry, index, entries) => entries.findIndex((other) => isSameSession(entry, other)) === index);
}
