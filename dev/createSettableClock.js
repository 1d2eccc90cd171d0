/**
 * Creates a clock that `setNow(instant)` moves. With `isTicking` it advances from the set instant in
 * real time; without, it stays there. An instant is a Date, an ISO string or epoch milliseconds.
 */
export function createSettableClock({ now = Date.now(), isTicking = true } = {}) {
  let instantMs;
  let setAtMs;

  function setNow(instant) {
    instantMs = new Date(instant).getTime();
    setAtMs = Date.now();
  }

  setNow(now);
  return { setNow, getNow: () => new Date(isTicking ? instantMs + Date.now() - setAtMs : instantMs) };
}
