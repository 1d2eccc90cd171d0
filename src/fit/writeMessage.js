import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

const BASE_TYPE_SIZES = { Enum: 1, Sint8: 1, Uint8: 1, Uint16: 2, Sint32: 4, Uint32: 4, Uint32z: 4 };

function encodeValue(value, { scale = 1, offset = 0 }) {
  if (value instanceof Uint8Array) return value;
  if (value instanceof Date) return FitEncoder.toFitTimestamp(value);
  return typeof value === 'string' ? FitEncoder.string(value) : Math.round((value + offset) * scale);
}

/**
 * Writes the non-null `values` as one message. `profile` is `{ messageNumber, localNumber, fields }`, and
 * `fields` maps each name to `{ number, type, scale, offset }`, where `type` is a key of FitBaseType.
 */
export function writeMessage(encoder, profile, values) {
  const fields = Object.entries(values)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => {
      const field = profile.fields[name];
      const encodedValue = encodeValue(value, field);
      const size = encodedValue.length ?? BASE_TYPE_SIZES[field.type];
      return { number: field.number, baseType: FitBaseType[field.type], size, value: encodedValue };
    });
  encoder.writeMessage(profile.messageNumber, fields, profile.localNumber);
}

export const FILE_ID_PROFILE = {
  messageNumber: 0,
  fields: {
    type: { number: 0, type: 'Enum' },
    manufacturer: { number: 1, type: 'Uint16' },
    product: { number: 2, type: 'Uint16' },
    serialNumber: { number: 3, type: 'Uint32z' },
    timeCreated: { number: 4, type: 'Uint32' },
  },
};
export const DEVELOPMENT_MANUFACTURER = 255;
export const FIT_SPORTS = { other: 0, run: 1, ride: 2, swim: 5 };
