import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import nodemailer from 'nodemailer'
import { ApiError } from '../http/apiError.js'
import { CODE_LIFETIME_MINUTES } from './auth.constants.js'

const SMTP_TIMEOUT_MS = 10_000

@Injectable()
@Dependencies(ConfigService)
export class SignInMailer {
  constructor(config) {
    this.transport = nodemailer.createTransport(
      {
        url: config.get('SMTP_URL'),
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.get('MAIL_FROM') },
    )
  }

  async sendCode(email, code) {
    try {
      await this.transport.sendMail({
        to: { address: email },
        subject: `${code} is your Saltbox sign-in code`,
        text: [
          `Your Saltbox sign-in code is ${code}`,
          `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join('\n\n'),
      })
    } catch (cause) {
      throw new ApiError(
        'mail_unavailable',
        "We couldn't send the email. Check the address, or try again in a moment.",
        { cause },
      )
    }
  }

  onApplicationShutdown() {
    this.transport.close()
  }
}
