import { formatInstant } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { EmailContent, PushContent } from '../../models/outbox'
import type { ServiceFailure } from '../../queries/monitoring'

export interface Notice {
  push: PushContent
  email: EmailContent
}

export const failureNotice = ({ service, cause, since }: ServiceFailure): Notice => {
  const heading = t('monitoring.failing', { name: t(`monitoring.names.${service}`) })
  const paragraphs = [t(`monitoring.effects.${service}`), cause]
  return {
    push: { title: heading, body: paragraphs.join(' ') },
    email: {
      subject: t('monitoring.failingSubject', { heading }),
      heading,
      tone: 'warning',
      paragraphs: [...paragraphs, t('monitoring.since', { time: formatInstant(since) })],
    },
  }
}

export const recoveryNotice = ({ service, since }: ServiceFailure, now: Date): Notice => {
  const name = t(`monitoring.names.${service}`)
  const heading = t('monitoring.recovered', { name })
  const body = t('monitoring.wasFailing', { name, from: formatInstant(since), to: formatInstant(now) })
  return {
    push: { title: heading, body },
    email: { subject: t('monitoring.recoveredSubject', { heading }), heading, tone: 'good', paragraphs: [body] },
  }
}
