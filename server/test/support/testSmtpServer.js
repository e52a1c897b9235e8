import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

/** Starts an SMTP server that keeps the messages it receives. */
export async function startSmtpServer(port = 0) {
  const messages = []
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) })
      callback()
    },
  })
  const listener = smtpServer.listen(port, '127.0.0.1')
  await once(listener, 'listening')

  return {
    port: listener.address().port,
    messages,
    getLatestCode: email =>
      messages.findLast(({ recipients }) => recipients.includes(email)).source.match(/code is (\d{6})/)[1],
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  }
}
