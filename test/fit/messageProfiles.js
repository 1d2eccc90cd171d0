// Field numbers, types and scales of the FIT profile, for the messages that fixtures contain.

const timestamp = { number: 253, type: 'Uint32' };
const summaryFields = {
  timestamp,
  startTime: { number: 2, type: 'Uint32' },
  elapsedSec: { number: 7, type: 'Uint32', scale: 1000 },
  timerSec: { number: 8, type: 'Uint32', scale: 1000 },
  distanceM: { number: 9, type: 'Uint32', scale: 100 },
};

export const RECORD_PROFILE = {
  messageNumber: 20,
  localNumber: 1,
  fields: {
    timestamp,
    latitude: { number: 0, type: 'Sint32' },
    longitude: { number: 1, type: 'Sint32' },
    altM: { number: 2, type: 'Uint16', scale: 5, offset: 500 },
    hr: { number: 3, type: 'Uint8' },
    cadence: { number: 4, type: 'Uint8' },
    distanceM: { number: 5, type: 'Uint32', scale: 100 },
    speedMps: { number: 6, type: 'Uint16', scale: 1000 },
    powerW: { number: 7, type: 'Uint16' },
    temperature: { number: 13, type: 'Sint8' },
    fractionalCadence: { number: 53, type: 'Uint8' },
    enhancedSpeedMps: { number: 73, type: 'Uint32', scale: 1000 },
    enhancedAltM: { number: 78, type: 'Uint32', scale: 5, offset: 500 },
  },
};

export const EVENT_PROFILE = {
  messageNumber: 21,
  localNumber: 2,
  fields: { timestamp, event: { number: 0, type: 'Enum' }, eventType: { number: 1, type: 'Enum' } },
};

export const LAP_PROFILE = {
  messageNumber: 19,
  localNumber: 3,
  fields: {
    ...summaryFields,
    avgHr: { number: 15, type: 'Uint8' },
    avgPowerW: { number: 19, type: 'Uint16' },
  },
};

export const SESSION_PROFILE = {
  messageNumber: 18,
  fields: {
    ...summaryFields,
    sport: { number: 5, type: 'Enum' },
    subSport: { number: 6, type: 'Enum' },
    avgHr: { number: 16, type: 'Uint8' },
    maxHr: { number: 17, type: 'Uint8' },
    avgPowerW: { number: 20, type: 'Uint16' },
    normPowerW: { number: 34, type: 'Uint16' },
    ftpW: { number: 45, type: 'Uint16' },
    rpe: { number: 193, type: 'Uint8', scale: 10 },
  },
};

export const ZONES_TARGET_PROFILE = { messageNumber: 7, fields: { ftpW: { number: 3, type: 'Uint16' } } };

export const HR_PROFILE = {
  messageNumber: 132,
  fields: {
    timestamp,
    filteredBpm: { number: 6, type: 'Uint8' },
    eventTicks: { number: 9, type: 'Uint32' },
    packedEventTicks: { number: 10, type: 'Byte' },
  },
};

export const FIELD_DESCRIPTION_PROFILE = {
  messageNumber: 206,
  fields: {
    developerIndex: { number: 0, type: 'Uint8' },
    fieldNumber: { number: 1, type: 'Uint8' },
    baseType: { number: 2, type: 'Uint8' },
    name: { number: 3, type: 'String' },
  },
};
