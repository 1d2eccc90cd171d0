import { parseFixture } from '../../test/fit/parseFixture';

const MS_PER_YEAR = 365 * 86_400_000;
const PAUSE = { atSec: 300, durationSec: 1000 };

function shiftRecord(record, offsetMs) {
  return { ...record, timestamp: new Date(record.timestamp.getTime() + offsetMs) };
}

describe('movingSec and durationSec', () => {
  test.each([
    ['are timer time and elapsed time', {}, 600, 1600],
    ['count records when timer time is absent', { timerSec: null }, 600, 1600],
    ['count records when timer time is 0', { timerSec: 0 }, 600, 1600],
    ['count records when timer time is over 5% above elapsed time', { timerSec: 1700 }, 600, 1600],
    ['keep a timer time that is under 5% above elapsed time', { timerSec: 1650 }, 1650, 1600],
    ['are equal when elapsed time is absent', { elapsedSec: null }, 600, 600],
    ['are equal when elapsed time is 1 s', { elapsedSec: 1 }, 600, 600],
    ['are equal when elapsed time is 27 days', { elapsedSec: 27 * 86_400 }, 600, 600],
  ])('%s', async (_, session, movingSec, durationSec) => {
    expect(await parseFixture({ pauses: [PAUSE], session })).toMatchObject({ movingSec, durationSec });
  });

  test('movingSec leaves out a record gap when timer time and timer events are absent', async () => {
    const options = { pauses: [PAUSE], hasTimerEvents: false, session: { timerSec: null } };
    expect((await parseFixture(options)).movingSec).toBe(600);
  });

  test('movingSec is elapsed time when timer time and records are absent', async () => {
    expect((await parseFixture({ mapRecord: () => null, session: { timerSec: null } })).movingSec).toBe(600);
  });
});

test('a session without any time field takes its start and duration from the records', async () => {
  const session = { timestamp: null, startTime: null, timerSec: null, elapsedSec: null };
  expect(await parseFixture({ hr: 140, hasTimerEvents: false, session })).toMatchObject({
    startAt: '2024-05-02T08:00:00.000Z',
    movingSec: 600,
    durationSec: 600,
  });
});

describe('startAt', () => {
  test.each([
    ['the first record when start_time is absent', { session: { startTime: null, timestamp: null } }],
    ['the first record when start_time is 0', { session: { startTime: 0, timestamp: null } }],
    [
      'the end minus elapsed time when records are absent too',
      { session: { startTime: null }, mapRecord: () => null },
    ],
  ])('is %s', async (_, options) => {
    expect((await parseFixture(options)).startAt).toBe('2024-05-02T08:00:00.000Z');
  });
});

describe('stream timing', () => {
  test.each(['stop', 'stop_all', 'stop_disable', 'stop_disable_all'])(
    'a %s event pauses',
    async (eventType) => {
      const { stream } = await parseFixture({ hr: 140, pauses: [{ ...PAUSE, eventType }] });
      expect(stream.tSec.slice(299, 301)).toEqual([299, 1300]);
    },
  );

  test('a record gap with the timer running has missing samples after 30 s', async () => {
    const mapRecord = (record, timerSec) => (timerSec >= 100 && timerSec < 200 ? null : record);
    const { stream } = await parseFixture({ hr: 140, mapRecord });
    expect(stream.hr.filter((hr) => hr === null)).toHaveLength(71);
  });

  test('records after an elapsed time that omits pauses are kept', async () => {
    const { stream } = await parseFixture({ hr: 140, pauses: [PAUSE], session: { elapsedSec: 600 } });
    expect(stream.tSec).toHaveLength(600);
  });

  test('a stop event with no later start does not discard a session', async () => {
    const legs = [{ durationSec: 30 }, { hasTimerEvents: false }];
    expect((await parseFixture({ hr: 140, legs })).stream.tSec).toHaveLength(600);
  });

  test.each([2, -2])('one record whose clock jumps by %i years adds no samples', async (yearCount) => {
    const mapRecord = (record, timerSec) =>
      timerSec === 200 ? shiftRecord(record, yearCount * MS_PER_YEAR) : record;
    expect((await parseFixture({ hr: 140, mapRecord })).stream.hr).toEqual(Array(600).fill(140));
  });

  test('a lasting clock jump keeps the records on both sides and adds no samples', async () => {
    const mapRecord = (record, timerSec) => (timerSec >= 200 ? shiftRecord(record, MS_PER_YEAR) : record);
    const { stream } = await parseFixture({ hr: 140, hasTimerEvents: false, mapRecord });
    expect(stream.hr).toEqual(Array(600).fill(140));
  });

  test('records without timestamps give an activity with no stream', async () => {
    const mapRecord = (record) => ({ ...record, timestamp: null });
    expect(await parseFixture({ sport: 'swim', speedMps: 1, mapRecord })).toMatchObject({
      movingSec: 600,
      stream: null,
    });
  });
});
