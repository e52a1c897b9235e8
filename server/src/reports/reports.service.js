import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import { ApiError } from '../http/apiError.js'
import { Mailer } from '../mail/mailer.js'
import { RateLimitsService } from '../rateLimits/rateLimits.service.js'

export const REPORT_POLICY = {
  name: 'reply_reports',
  limit: 10,
  windowSeconds: 86_400,
  message: "You've sent as many reports as we can take in a day. Try again tomorrow.",
}

@Injectable()
@Dependencies(ConfigService, Mailer, RateLimitsService)
export class ReportsService {
  constructor(config, mailer, rateLimitsService) {
    this.recipient = config.get('REPORT_EMAIL') ?? config.get('MAIL_FROM')
    this.modelName = config.get('MODEL_NAME')
    this.mailer = mailer
    this.rateLimitsService = rateLimitsService
  }

  sendReport(accountId, report) {
    const counters = [{ policy: REPORT_POLICY, key: accountId }]
    return this.rateLimitsService.runCounted(counters, () => this.mailReport(report))
  }

  /** The email does not identify the account, since `replyText` can reveal an allergy. */
  async mailReport({ reason, replyText }) {
    try {
      await this.mailer.sendMail({
        to: this.recipient,
        subject: `Saltbox reply reported: ${reason}`,
        text: `Reason: ${reason}\nModel: ${this.modelName}\n\nThe reply, as submitted by the user:\n\n${replyText}`,
      })
    } catch (cause) {
      throw new ApiError('mail_unavailable', "We couldn't send your report. Try again in a moment.", { cause })
    }
  }
}
