import { formatPhone, invoiceFileName } from '@rental/contract'
import Handlebars from 'handlebars'
import { LRUCache } from 'lru-cache'
import type { Mail } from '../../gateways/mail'
import { t } from '../../lang/i18n'
import type { EmailContent } from '../../models/outbox'
import { getInvoice } from '../../queries/invoices'
import type { Context, Dependencies } from '../dependencies'
import { invoicePdf } from '../invoices/pdf'
import { photoFileName } from '../photos/files'
import { newsEmail } from './accountEmails'
import { HTML_TEMPLATE, TEXT_TEMPLATE } from './templates'

const templates = Handlebars.create()
templates.registerHelper('lines', (text: string) => {
  const escaped = templates.escapeExpression(text)
  return new templates.SafeString(escaped.replace(/\r?\n/g, '<br>'))
})

const asHtml = templates.compile(HTML_TEMPLATE)

const asText = templates.compile(TEXT_TEMPLATE, { noEscape: true })

const formattedPhones = new LRUCache<string, string>({ max: 1, memoMethod: (number) => formatPhone(number) })

/** Thumbnails travel inside the mail, since the photos are private and a link would need a sign-in. */
const loadPictures = async ({ photos }: Pick<Dependencies, 'photos'>, content: EmailContent, domain: string) => {
  const pictures = await Promise.all(
    (content.photos ?? []).map(async ({ label, imageKey }) => {
      const content = await photos.get(photoFileName(imageKey, 'thumb'))
      return content ? [{ label, cid: `${imageKey}@${domain}`, filename: `${label}.jpg`, content }] : []
    }),
  )
  return pictures.flat()
}

const invoiceFile = async (context: Context, number: number) => {
  const invoice = await getInvoice(context, number)
  return { filename: invoiceFileName(invoice), content: await invoicePdf(context, invoice) }
}

const inPairs = <Item>(items: Item[]) =>
  items.flatMap((_item, index) => (index % 2 === 0 ? [items.slice(index, index + 2)] : []))

interface Envelope {
  id: string
  to: string
  /** Whether `to` is the account's confirmed address. Any other may be a stranger's. */
  confirmed: boolean
  firstName: string
}

export const composeEmail = async (
  deps: Context & Pick<Dependencies, 'photos'>,
  { id, to, confirmed, firstName }: Envelope,
  queued: EmailContent,
): Promise<Mail> => {
  const { operator, publicUrl } = deps.settings
  const domain = new URL(publicUrl).hostname
  const content = confirmed || queued.forAnyAddress ? queued : newsEmail()
  const name = confirmed ? firstName : content.reviewedFirstName
  const pictures = await loadPictures(deps, content, domain)
  const view = {
    ...content,
    good: content.tone === 'good',
    warning: content.tone === 'warning',
    preview: content.paragraphs[0],
    greeting: name ? t('accounts.email.greeting', { name }) : t('accounts.email.namelessGreeting'),
    steps: content.steps?.map((text, index) => ({ number: index + 1, text })),
    photoRows: inPairs(pictures),
    operator,
    supportPhone: formattedPhones.memo(operator.supportPhone),
    words: {
      steps: t('accounts.email.steps'),
      support: t('accounts.email.support'),
      why: t(confirmed ? 'accounts.email.why' : 'accounts.email.whyUnconfirmed', { operator: operator.name }),
    },
  }
  return {
    messageId: `<${id}@${domain}>`,
    senderName: operator.name,
    to,
    subject: content.subject,
    text: asText(view),
    html: asHtml(view),
    pictures,
    files: content.invoice ? [await invoiceFile(deps, content.invoice)] : [],
  }
}
