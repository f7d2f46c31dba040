import type { TextValues } from '@rental/i18n'
import {
  EMAIL_CODE_MS,
  formatDate,
  fullName,
  HOUR_MS,
  MINUTE_MS,
  RESET_CODE_MS,
  type CalendarDate,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { EmailContent, PushContent } from '../../models/outbox'
import type { UserRow } from '../../models/users'

interface Notice {
  email: EmailContent
  push: PushContent
}

type Reviewed = Pick<UserRow, 'firstName' | 'lastName' | 'emailConfirmed'>

/** An unconfirmed address gets a decision too, with the first name that the agent saw and no other detail. */
const decisionFor = (user: Reviewed, email: EmailContent): EmailContent => {
  if (user.emailConfirmed) {
    return email
  }
  const afterword = [...(email.afterword ?? []), t('accounts.news.confirm')]
  return { ...email, rows: undefined, afterword, forAnyAddress: true, reviewedFirstName: user.firstName }
}

export const approvalNotice = (user: Reviewed, renewal: boolean, licenseExpiry: CalendarDate): Notice => {
  const kind = renewal ? 'renewed' : 'approved'
  const heading = t(`accounts.${kind}.heading`)
  const date = formatDate(licenseExpiry)
  const firstSteps = [t('accounts.approved.choose'), t('accounts.approved.pay'), t('accounts.approved.unlock')]
  return {
    email: decisionFor(user, {
      subject: t(`accounts.${kind}.subject`),
      heading,
      tone: 'good',
      paragraphs: [t(`accounts.${kind}.lead`)],
      rows: [
        { label: t('accounts.approved.name'), value: fullName(user) },
        { label: t('accounts.approved.licenseUntil'), value: date },
      ],
      steps: renewal ? [] : firstSteps,
      afterword: [t('accounts.approved.bring')],
    }),
    push: { title: heading, body: t(`accounts.${kind}.push`, { date }) },
  }
}

/** The reason stays out of the push, which anyone can read on a locked phone. */
export const rejectionNotice = (user: Reviewed, renewal: boolean, reason: string): Notice => {
  const kind = renewal ? 'renewalRejected' : 'rejected'
  const heading = t('accounts.rejected.heading')
  return {
    email: decisionFor(user, {
      subject: t(`accounts.${kind}.subject`),
      heading,
      tone: 'warning',
      paragraphs: [t('accounts.rejected.lead')],
      callout: { label: t('accounts.rejected.reason'), text: reason },
      steps: [t(`accounts.${kind}.open`), t('accounts.rejected.retake'), t('accounts.rejected.send')],
      afterword: renewal ? [t('accounts.renewalRejected.stillApproved')] : [],
    }),
    push: { title: heading, body: t('accounts.rejected.push') },
  }
}

export const licenseReminder = (licenseExpiry: CalendarDate): Notice => {
  const date = formatDate(licenseExpiry)
  const title = t('accounts.licenseReminder.title')
  return {
    email: {
      subject: t('accounts.licenseReminder.subject', { date }),
      heading: title,
      tone: 'warning',
      paragraphs: [t('accounts.licenseReminder.lead', { date }), t('accounts.licenseReminder.how')],
    },
    push: { title, body: t('accounts.licenseReminder.push', { date }) },
  }
}

/** The code stays out of the subject, which staff see when mail is held up. */
const codeEmail = (kind: 'resetCode' | 'addressCode', code: string, lifetime: TextValues): EmailContent => ({
  subject: t(`accounts.${kind}.subject`),
  heading: t(`accounts.${kind}.heading`),
  paragraphs: [t(`accounts.${kind}.lead`, lifetime)],
  callout: { label: t('accounts.codeLabel'), text: code, large: true },
  afterword: [t(`accounts.${kind}.notYou`)],
  forAnyAddress: true,
})

export const resetCodeEmail = (code: string) => codeEmail('resetCode', code, { minutes: RESET_CODE_MS / MINUTE_MS })

export const addressCodeEmail = (code: string) => codeEmail('addressCode', code, { hours: EMAIL_CODE_MS / HOUR_MS })

/** Goes to an unconfirmed address in place of any email that is not `forAnyAddress`. */
export const newsEmail = (): EmailContent => ({
  subject: t('accounts.news.subject'),
  heading: t('accounts.news.subject'),
  paragraphs: [t('accounts.news.lead'), t('accounts.news.confirm')],
})

type SecurityNews = 'emailChangeAsked' | 'emailCorrectionAsked' | 'emailChanged' | 'passwordChanged' | 'resetRefused'

/** Lets the owner notice a change that they did not make. It names no address, as it may go to a former one. */
export const securityEmail = (change: SecurityNews): EmailContent => ({
  subject: t(`accounts.${change}.subject`),
  heading: t(`accounts.${change}.subject`),
  tone: 'warning',
  paragraphs: [t(`accounts.${change}.lead`), t(`accounts.${change}.notYou`)],
  forAnyAddress: true,
})

export const suspensionEmail = (change: 'suspended' | 'reinstated'): EmailContent => ({
  subject: t(`office.${change}.subject`),
  heading: t(`office.${change}.subject`),
  paragraphs: [t(`office.${change}.body`)],
})
