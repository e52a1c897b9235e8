import { Router } from 'express'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/

/** An SMTP server that delivers nothing. It prints each message, and keeps the latest sign-in code per recipient. */
export class MailCatcher {
  #latestCodes = new Map()

  listen(port) {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, session, callback) => this.#receiveMessage(stream, session).then(() => callback(), callback),
    })
    server.listen(port, '127.0.0.1')
  }

  getLatestCode(email) {
    return this.#latestCodes.get(email.toLowerCase())
  }

  async #receiveMessage(stream, { envelope }) {
    const { subject, text } = await simpleParser(stream)
    const code = subject?.match(SIGN_IN_CODE_PATTERN)?.[0]
    if (!code) return console.log(`${subject}\n${text}`)

    for (const { address } of envelope.rcptTo) {
      this.#latestCodes.set(address.toLowerCase(), code)
      console.log(`Sign-in code for ${address}: ${code}`)
    }
  }
}

export function createMailRouter(mailCatcher) {
  return Router().get('/latest-code', (request, response) => {
    const email = String(request.query.email)
    const code = mailCatcher.getLatestCode(email)
    if (code) response.json({ code })
    else response.status(404).json({ message: `No sign-in code was received for email "${email}".` })
  })
}
