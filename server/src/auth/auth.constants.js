export const CODE_DIGIT_COUNT = 6
export const CODE_LIFETIME_MINUTES = 10
export const MAX_CODE_ATTEMPTS = 5
export const SESSION_LIFETIME_DAYS = 180
