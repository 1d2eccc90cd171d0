// Fixtures for the less common ways in which devices write a file. All start at DEFAULT_START_AT.
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { writeMessage } from '../../src/fit/writeMessage';
import { DEFAULT_START_AT } from './buildFitFile';
import { FIELD_DESCRIPTION_PROFILE, HR_PROFILE, RECORD_PROFILE } from './messageProfiles';
import { appendMessageBytes, encodeDefinition, encodeInteger, getMessageBytes } from './rawFitBytes';

const START_TIMESTAMP = FitEncoder.toFitTimestamp(new Date(DEFAULT_START_AT));
const TIMESTAMP_FIELD = [253, 4, 'Uint32'];
const BEATS_PER_MESSAGE = 8;
const TICKS_PER_MIN = 60 * 1024;
const ANCHOR_TICKS = 3_000_000_255;

function listSeconds(durationSec) {
  return Array.from({ length: durationSec }, (_, second) => second);
}

function packBeatTicks(beatTicks) {
  const bytes = [];
  for (let index = 0; index < beatTicks.length; index += 2) {
    bytes.push(...encodeInteger((beatTicks[index] & 0xfff) | ((beatTicks[index + 1] & 0xfff) << 12), 3));
  }
  return Uint8Array.from(bytes);
}

/** Returns the part that a swim strap appends. `getHr` maps seconds since the start to bpm. */
export function buildStrapPart(durationSec, getHr) {
  const encoder = new FitEncoder();
  writeMessage(encoder, HR_PROFILE, {
    timestamp: START_TIMESTAMP,
    eventTicks: ANCHOR_TICKS,
    filteredBpm: getHr(0),
  });
  let ticks = 0;
  while (ticks < durationSec * 1024) {
    const rates = [];
    const beatTicks = [];
    while (rates.length < BEATS_PER_MESSAGE) {
      ticks += Math.round(TICKS_PER_MIN / getHr(ticks / 1024));
      rates.push(getHr(ticks / 1024));
      beatTicks.push(ANCHOR_TICKS + ticks);
    }
    writeMessage(encoder, HR_PROFILE, {
      filteredBpm: Uint8Array.from(rates),
      packedEventTicks: packBeatTicks(beatTicks),
    });
  }
  return encoder.close();
}

/** Appends one record a second whose developer field `name` has the value `getPowerW(second)`. */
export function appendDeveloperPower(file, { name, getPowerW, durationSec }) {
  const encoder = new FitEncoder();
  const description = { developerIndex: 0, fieldNumber: 0, baseType: FitBaseType.Uint16, name };
  writeMessage(encoder, FIELD_DESCRIPTION_PROFILE, description);
  return appendMessageBytes(
    file,
    getMessageBytes(encoder.close()),
    encodeDefinition(RECORD_PROFILE.messageNumber, [TIMESTAMP_FIELD], [[0, 2, 0]]),
    listSeconds(durationSec).flatMap((second) => [
      0,
      ...encodeInteger(START_TIMESTAMP + second, 4),
      ...encodeInteger(getPowerW(second), 2),
    ]),
  );
}

/** Appends one heart-rate record a second. All but the first have a compressed timestamp header. */
export function appendCompressedRecords(file, { hr, durationSec }) {
  return appendMessageBytes(
    file,
    encodeDefinition(RECORD_PROFILE.messageNumber, [TIMESTAMP_FIELD, [3, 1, 'Uint8']]),
    listSeconds(durationSec).flatMap((second) =>
      second === 0
        ? [0, ...encodeInteger(START_TIMESTAMP, 4), hr]
        : [0x80 | ((START_TIMESTAMP + second) & 0x1f), hr],
    ),
  );
}
