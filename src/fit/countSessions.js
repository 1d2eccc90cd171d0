import { iterateDefinitions, iterateParts, MESSAGE_NUMBERS } from './fileStructure';

/** Counts the session messages in all parts of `bytes` without decoding any message. */
export function countSessions(bytes) {
  let sessionCount = 0;
  for (const part of iterateParts(bytes)) {
    for (const { messageNumber, messageCount } of iterateDefinitions(bytes, part, Infinity)) {
      if (messageNumber === MESSAGE_NUMBERS.session) sessionCount += messageCount;
    }
  }
  return sessionCount;
}
