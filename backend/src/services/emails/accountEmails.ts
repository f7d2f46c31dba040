import { formatDate, type CalendarDate } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { EmailContent, PushContent } from '../../models/outbox'

interface Notice {
  email: EmailContent
  push: PushContent
}

export const approvalNotice = (renewal: boolean, name: string, licenseExpiry: CalendarDate): Notice => {
  const kind = renewal ? 'renewed' : 'approved'
  const heading = t(`accounts.${kind}.heading`)
  const date = formatDate(licenseExpiry)
  return {
    email: {
      subject: t(`accounts.${kind}.subject`),
      heading,
      tone: 'good',
      paragraphs: [t(`accounts.${kind}.lead`)],
      rows: [
        { label: t('accounts.approved.name'), value: name },
        { label: t('accounts.approved.licenseUntil'), value: date },
      ],
      steps: renewal ? [] : [t('accounts.approved.choose'), t('accounts.approved.pay'), t('accounts.approved.unlock')],
      afterword: [t('accounts.approved.bring')],
    },
    push: { title: heading, body: t(`accounts.${kind}.push`, { date }) },
  }
}

/** The reason stays out of the push, which anyone can read on a locked phone. */
export const rejectionNotice = (renewal: boolean, reason: string): Notice => {
  const kind = renewal ? 'renewalRejected' : 'rejected'
  const heading = t('accounts.rejected.heading')
  return {
    email: {
      subject: t(`accounts.${kind}.subject`),
      heading,
      tone: 'warning',
      paragraphs: [t('accounts.rejected.lead')],
      callout: { label: t('accounts.rejected.reason'), text: reason },
      steps: [t(`accounts.${kind}.open`), t('accounts.rejected.retake'), t('accounts.rejected.send')],
      afterword: renewal ? [t('accounts.renewalRejected.stillApproved')] : [],
    },
    push: { title: heading, body: t('accounts.rejected.push') },
  }
}

/** The code stays out of the subject, which staff see when mail is held up. */
export const resetCodeEmail = (code: string, minutes: number): EmailContent => ({
  subject: t('accounts.resetCode.subject'),
  heading: t('accounts.resetCode.heading'),
  paragraphs: [t('accounts.resetCode.lead', { minutes })],
  callout: { label: t('accounts.resetCode.label'), text: code, large: true },
  afterword: [t('accounts.resetCode.notYou')],
})

export const suspensionEmail = (change: 'suspended' | 'reinstated'): EmailContent => ({
  subject: t(`office.${change}.subject`),
  heading: t(`office.${change}.subject`),
  paragraphs: [t(`office.${change}.body`)],
})
