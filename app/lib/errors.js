/** An expected failure. `message` names the cause in the cook's words, so screens show it as is. */
export class UserFacingError extends Error {
  name = 'UserFacingError'
}

export function describeError(error) {
  return error instanceof UserFacingError ? error.message : 'Something went wrong in Saltbox. Please try again.'
}
