import ipaddr from 'ipaddr.js'
import { MAX_CODE_ATTEMPTS } from './auth.constants.js'

const HOUR_SECONDS = 3600
/** One network cannot use up an email's codes, and many networks together still get a bounded number of guesses. */
const NETWORK_COUNT_PER_EMAIL = 3

export function createSignInPolicies(config) {
  const limitPerAddress = config.get('SIGN_IN_HOURLY_LIMIT_PER_ADDRESS')
  const codesPerEmailAndAddress = {
    name: 'codes_per_email_and_address',
    limit: config.get('SIGN_IN_HOURLY_LIMIT_PER_EMAIL'),
    windowSeconds: HOUR_SECONDS,
    message: "We've sent several codes to this email. Use the latest one, or try again in an hour.",
  }
  return {
    codesPerEmailAndAddress,
    codesPerEmail: {
      ...codesPerEmailAndAddress,
      name: 'codes_per_email',
      limit: codesPerEmailAndAddress.limit * NETWORK_COUNT_PER_EMAIL,
    },
    codesPerAddress: {
      name: 'codes_per_address',
      limit: limitPerAddress,
      windowSeconds: HOUR_SECONDS,
      message: 'Too many codes were requested from this network. Try again in an hour.',
    },
    attemptsPerAddress: {
      name: 'attempts_per_address',
      limit: limitPerAddress * MAX_CODE_ATTEMPTS,
      windowSeconds: HOUR_SECONDS,
      message: 'Too many codes were tried from this network. Try again in an hour.',
    },
  }
}

/** Identifies a client for rate limiting. An IPv6 subscriber controls a whole /64, so that counts as one address. */
export function getNetworkId(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return 'unknown'
  const address = ipaddr.process(ipAddress)
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString()
}
