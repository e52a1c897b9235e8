export const CODE_DIGIT_COUNT = 6
export const CODE_LIFETIME_MINUTES = 10
/** Wrong attempts at a code from the network that requested it. */
export const MAX_CODE_ATTEMPTS = 5
/** Wrong attempts from all other networks together. They serve a phone that has changed networks. */
export const MAX_OTHER_NETWORK_ATTEMPTS = 2
export const SESSION_LIFETIME_DAYS = 180
