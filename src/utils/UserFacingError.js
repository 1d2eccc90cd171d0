/** An expected failure whose `message` is written for the athlete and can be displayed as is. */
export class UserFacingError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'UserFacingError';
  }
}

/** Returns the message of a UserFacingError, or `fallbackMessage` for any other error. */
export function getUserMessage(error, fallbackMessage) {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
