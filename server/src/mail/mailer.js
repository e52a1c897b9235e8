import { Socket } from 'node:net'
import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'
import nodemailer from 'nodemailer'

const CONNECT_TIMEOUT_MS = 8000
export const SEND_TIMEOUT_MS = 20_000

@Injectable()
@Dependencies(ConfigService)
export class Mailer {
  constructor(config) {
    this.smtpUrl = config.get('SMTP_URL')
    this.sender = config.get('MAIL_FROM')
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
