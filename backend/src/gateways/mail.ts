import { SECOND_MS } from '@rental/rules'
import { createTransport } from 'nodemailer'

export interface Mail {
  /** The same on every try, so that a mailbox can drop a second copy. */
  messageId: string
  senderName: string
  to: string
  subject: string
  text: string
  html: string
  /** JPEGs, which the HTML shows as `cid:` addresses. */
  pictures: { cid: string; filename: string; content: Buffer }[]
}

/** The receiver refused this message for good, so trying again cannot help. */
export class Undeliverable extends Error {}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>
}

export interface SmtpOptions {
  host: string
  port: number
  /**
   * `tls` from the first byte (port 465), `starttls` required before anything is sent (587), or `none` for a relay on
   * this machine.
   */
  security: 'tls' | 'starttls' | 'none'
  auth?: { user: string; pass: string }
  /** The sender's address. */
  from: string
}

// A refused login or sender is the operator's to mend, and the message can go once it is mended.
const refusedForGood = (error: { command?: string; responseCode?: number }) =>
  error.command === 'RCPT TO' && [550, 551, 553].includes(error.responseCode ?? 0)

export const smtpMailer = ({ host, port, security, auth, from }: SmtpOptions): Mailer => {
  const transport = createTransport({
    host,
    port,
    auth,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 15 * SECOND_MS,
    socketTimeout: 60 * SECOND_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  })

  return {
    async send({ senderName, pictures, ...mail }) {
      await transport
        .sendMail({
          ...mail,
          from: { name: senderName, address: from },
          attachments: pictures,
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .catch((error) => Promise.reject(refusedForGood(error) ? new Undeliverable(error.message) : error))
    },
  }
}
