import { Readable } from 'node:stream'
import SMTPConnection, { type SMTPError } from 'nodemailer/lib/smtp-connection'
import { t } from '../lang/i18n'
import {
  explainSmtpError,
  smtpConnectionOptions,
  smtpMailer,
  Undeliverable,
  type Mailer,
  type SmtpOptions,
} from './mail'

/**
 * Goes as far as a real email does, through the login, the sender and the recipient, and hangs up when it is asked for
 * the text, so nothing is sent. A login alone would pass with a server that will not relay for us.
 */
const checkSmtp = async (options: SmtpOptions, to?: string) => {
  const { auth, from } = options
  const connection = new SMTPConnection(smtpConnectionOptions(options))
  try {
    await new Promise<void>((resolve, reject) => {
      const andThen = (next: () => void) => (error?: Error | null) => (error ? reject(error) : next())
      const offer = () => connection.send({ from, to: to ?? from }, new Readable({ read: () => resolve() }), reject)
      const logIn = () => (auth && connection.allowsAuth ? connection.login(auth, andThen(offer)) : offer())
      connection.on('error', reject).connect(andThen(logIn))
    })
    return []
  } catch (error) {
    const explained = explainSmtpError(error as SMTPError)
    if (explained instanceof Undeliverable) {
      return to ? [t('monitoring.mail.noMailbox')] : []
    }
    // Greylisting, or a full mailbox, says nothing about mail to anyone else.
    const { command, responseCode = 0 } = error as SMTPError
    if (explained === error && command === 'RCPT TO' && responseCode >= 400) {
      return []
    }
    throw explained
  } finally {
    connection.close()
  }
}

export const checkedSmtpMailer = (options: SmtpOptions): Mailer => ({
  ...smtpMailer(options),
  check: (to) => checkSmtp(options, to),
})
