import { Dependencies, Injectable } from '@nestjs/common'
import { ApiError } from '../http/apiError.js'
import { Mailer } from '../mail/mailer.js'
import { CODE_LIFETIME_MINUTES } from './auth.constants.js'

@Injectable()
@Dependencies(Mailer)
export class SignInMailer {
  constructor(mailer) {
    this.mailer = mailer
  }

  async sendCode(email, code) {
    try {
      await this.mailer.sendMail({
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
}
