import { UserFacingError } from './errors'

export class UnreadableImageError extends UserFacingError {
  name = 'UnreadableImageError'

  constructor() {
    super("Saltbox couldn't read that picture. Try another one.")
  }
}
