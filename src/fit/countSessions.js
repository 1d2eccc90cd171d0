import { iterateDefinitions, iterateParts } from './fileStructure';

const SESSION_MESSAGE_NUMBER = 18;

/** Counts the session messages in all parts of `bytes` without decoding any message. */
export function countSessions(bytes) {
  let sessionCount = 0;
  for (const part of iterateParts(bytes)) {
    for (const { messageNumber, messageCount } of iterateDefinitions(bytes, part, Infinity)) {
      if (messageNumber === SESSION_MESSAGE_NUMBER) sessionCount += messageCount;
    }
  }
  return sessionCount;
}
