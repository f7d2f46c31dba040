import { SECOND_MS } from '@rental/rules'
import { createTransport } from 'nodemailer'
import { t } from '../lang/i18n'
import { ServiceFault, withoutAddresses } from './serviceFault'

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
  /** Attached for the reader to keep. */
  files?: { filename: string; content: Buffer }[]
}

/** The receiver refused this message for good, so trying again cannot help. */
export class Undeliverable extends Error {}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>
  /** Sends nothing. Throws if an email to `to` would not be taken, and otherwise answers warnings. */
  check?(to?: string): Promise<string[]>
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

interface SmtpError extends Error {
  command?: string
  responseCode?: number
  response?: string
}

// Many servers put off their verdict on the sender until the recipient is named. In RFC 3463, 5.7 is policy, and 5.1.7
// and 5.1.8 are the sender's address.
const ABOUT_US = /\b5\.(7\.\d+|1\.[78])\b|sender|relay(?! recipient)|authenticat|rcpthosts/i

/** Whose fault it is that the server refused, or undefined if it may take the message later. */
export const faultOf = ({ command = '', responseCode = 0, response }: SmtpError) => {
  if (responseCode < 500) {
    return undefined
  }
  if (/^(AUTH|MAIL FROM)/.test(command) || (command === 'RCPT TO' && ABOUT_US.test(withoutAddresses(response)))) {
    return 'ours'
  }
  return command === 'RCPT TO' && [550, 551, 553].includes(responseCode) ? 'recipient' : undefined
}

export const explainSmtpError = (error: SmtpError) => {
  const fault = faultOf(error)
  if (fault === 'ours') {
    return new ServiceFault(t('monitoring.mail.refused', { words: withoutAddresses(error.response) }))
  }
  return fault === 'recipient' ? new Undeliverable(error.message) : error
}

export const smtpConnectionOptions = ({ host, port, security, auth }: SmtpOptions) => ({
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

export const smtpMailer = (options: SmtpOptions): Mailer => {
  const transport = createTransport(smtpConnectionOptions(options))

  return {
    async send({ senderName, pictures, files = [], ...mail }) {
      await transport
        .sendMail({
          ...mail,
          from: { name: senderName, address: options.from },
          attachments: [...pictures, ...files],
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .catch((error: SmtpError) => Promise.reject(explainSmtpError(error)))
    },
  }
}
