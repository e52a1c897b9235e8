import { createHmac, randomBytes, randomInt } from 'node:crypto'
import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import { mapAccountRow } from '../accounts/mapAccountRow.js'
import { ApiError } from '../http/apiError.js'
import { RateLimitsService } from '../rateLimits/rateLimits.service.js'
import { CODE_DIGIT_COUNT, CODE_LIFETIME_MINUTES, SESSION_LIFETIME_DAYS } from './auth.constants.js'
import { AuthRepository } from './auth.repository.js'
import { SignInMailer } from './signInMailer.js'
import { createSignInPolicies, getNetworkId } from './signInRateLimits.js'

const MINUTE_MS = 60_000
const DAY_MS = 24 * 60 * MINUTE_MS

const generateCode = () => String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0')
const generateToken = () => randomBytes(32).toString('base64url')
const computeCodeExpiry = () => new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS)
const computeSessionExpiry = () => new Date(Date.now() + SESSION_LIFETIME_DAYS * DAY_MS)

@Injectable()
@Dependencies(ConfigService, AuthRepository, RateLimitsService, SignInMailer)
export class AuthService {
  constructor(config, authRepository, rateLimitsService, mailer) {
    this.secret = config.get('AUTH_SECRET')
    this.policies = createSignInPolicies(config)
    this.authRepository = authRepository
    this.rateLimitsService = rateLimitsService
    this.mailer = mailer
  }

  /** Never reads the accounts table, so neither the response nor its timing reveals whether `email` has an account. */
  async sendCode(email, ipAddress) {
    const emailHash = this.computeHash(email)
    const networkHash = this.computeHash(getNetworkId(ipAddress))
    const code = generateCode()
    const counters = [
      { policy: this.policies.codesPerAddress, key: networkHash },
      { policy: this.policies.codesPerEmailAndAddress, key: this.computeHash(emailHash, networkHash) },
      { policy: this.policies.codesPerEmail, key: emailHash },
    ]
    // Sending precedes saving, so that a failed delivery leaves the previous code valid.
    await this.rateLimitsService.runCounted(counters, () => this.mailer.sendCode(email, code))
    await this.authRepository.saveCode({
      emailHash,
      networkHash,
      codeHash: this.computeHash(email, code),
      expiresAt: computeCodeExpiry(),
    })
  }

  async createSession({ email, code }, ipAddress) {
    const networkHash = this.computeHash(getNetworkId(ipAddress))
    await this.rateLimitsService.consumePoint(this.policies.attemptsPerAddress, networkHash)

    const token = generateToken()
    const accountRow = await this.authRepository.exchangeCodeForSession(
      { email, emailHash: this.computeHash(email), networkHash, codeHash: this.computeHash(email, code) },
      { tokenHash: this.computeHash(token), expiresAt: computeSessionExpiry() },
    )
    if (!accountRow)
      throw new ApiError('invalid_code', 'That code is wrong or no longer works. Check it, or ask for a new one.')
    return { token, account: mapAccountRow(accountRow) }
  }

  /** Returns the token's Account, or null. Use extends the session, with at most one write a day. */
  async authenticateToken(token) {
    const tokenHash = this.computeHash(token)
    const session = await this.authRepository.findUnexpiredSession(tokenHash)
    if (!session) return null

    const expiresAt = computeSessionExpiry()
    if (expiresAt - session.expiresAt > DAY_MS) await this.authRepository.extendSession(tokenHash, expiresAt)
    return mapAccountRow(session.account)
  }

  async deleteSession(token) {
    await this.authRepository.deleteSession(this.computeHash(token))
  }

  /** The hash is keyed because an unkeyed hash of a six-digit code can be reversed by enumeration. */
  computeHash(...values) {
    return createHmac('sha256', this.secret).update(values.join('\n')).digest('base64url')
  }
}
