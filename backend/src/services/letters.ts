import { formatPhone } from '@rental/contract'
import Handlebars from 'handlebars'
import { LRUCache } from 'lru-cache'
import type { Mail } from '../gateways/mail'
import { t } from '../lang/i18n'
import type { Letter } from '../models/outbox'
import type { Dependencies } from './dependencies'
import { HTML_LETTER, TEXT_LETTER } from './letterTemplates'
import { photoFileName } from './photoFiles'

const templates = Handlebars.create()
templates.registerHelper(
  'lines',
  (text: string) => new templates.SafeString(templates.escapeExpression(text).replace(/\r?\n/g, '<br>')),
)

const asHtml = templates.compile(HTML_LETTER)
const asText = templates.compile(TEXT_LETTER, { noEscape: true })

const spelledPhones = new LRUCache<string, string>({ max: 1, memoMethod: (number) => formatPhone(number) })

/** Thumbnails travel inside the mail, since the photos are private and a link would need a sign-in. */
const loadPictures = async ({ photos }: Pick<Dependencies, 'photos'>, letter: Letter, domain: string) => {
  const pictures = await Promise.all(
    (letter.photos ?? []).map(async ({ label, imageKey }) => {
      const content = await photos.get(photoFileName(imageKey, 'thumb'))
      return content ? [{ label, cid: `${imageKey}@${domain}`, filename: `${label}.jpg`, content }] : []
    }),
  )
  return pictures.flat()
}

const inPairs = <Item>(items: Item[]) =>
  items.flatMap((_item, index) => (index % 2 === 0 ? [items.slice(index, index + 2)] : []))

interface Envelope {
  id: string
  email: string
  firstName: string
}

export const composeMail = async (
  deps: Pick<Dependencies, 'photos' | 'settings'>,
  { id, email, firstName }: Envelope,
  letter: Letter,
): Promise<Mail> => {
  const { operator, publicUrl } = deps.settings
  const domain = new URL(publicUrl).hostname
  const pictures = await loadPictures(deps, letter, domain)
  const view = {
    ...letter,
    good: letter.tone === 'good',
    warning: letter.tone === 'warning',
    preview: letter.paragraphs[0],
    greeting: t('accounts.letter.greeting', { name: firstName }),
    steps: letter.steps?.map((text, index) => ({ number: index + 1, text })),
    photoRows: inPairs(pictures),
    operator,
    supportPhone: spelledPhones.memo(operator.supportPhone),
    words: {
      steps: t('accounts.letter.steps'),
      support: t('accounts.letter.support'),
      why: t('accounts.letter.why', { operator: operator.name }),
    },
  }
  return {
    messageId: `<${id}@${domain}>`,
    senderName: operator.name,
    to: email,
    subject: letter.subject,
    text: asText(view),
    html: asHtml(view),
    pictures,
  }
}
