import { Socket } from 'node:net'
import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import nodemailer from 'nodemailer'
import { ApiError } from '../http/apiError.js'
import { CODE_LIFETIME_MINUTES } from './auth.constants.js'

const CONNECT_TIMEOUT_MS = 8000
export const SEND_TIMEOUT_MS = 20_000

@Injectable()
@Dependencies(ConfigService)
export class SignInMailer {
  constructor(config) {
    this.smtpUrl = config.get('SMTP_URL')
    this.sender = config.get('MAIL_FROM')
  }

  async sendCode(email, code) {
    try {
      await this.sendMail({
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

  /** Nodemailer's own timeouts restart with every byte received, so the deadline closes the socket instead. */
  async sendMail(message) {
    const socket = new Socket()
    const timer = setTimeout(() => socket.destroy(), SEND_TIMEOUT_MS)
    const options = { url: this.smtpUrl, socket, dnsTimeout: CONNECT_TIMEOUT_MS, connectionTimeout: CONNECT_TIMEOUT_MS }
    try {
      await nodemailer.createTransport(options).sendMail({ from: this.sender, ...message })
    } finally {
      clearTimeout(timer)
    }
  }
}
