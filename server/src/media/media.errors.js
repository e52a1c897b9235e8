import { ApiError } from '../http/apiError.js'

/** One response for a malformed ID, a deleted photo and another account's photo. */
export const createPhotoNotFoundError = () => new ApiError('not_found', "We couldn't find that photo.")

export const createInvalidIdError = () =>
  new ApiError('invalid_request', "We couldn't read that request: id is invalid.")
