import type { api } from '@rental/contract'
import { t } from '../lang/i18n'
import { listUndelivered, retryMessage, type Message } from '../queries/outbox'
import { pageBySequence } from '../utils/paging'
import type { Controller } from './controller'

const toUndelivered = ({
  id,
  email,
  push,
  to,
  attempts,
  lastError,
  createdAt,
}: Omit<Message, 'firstName' | 'confirmed' | 'line' | 'seq'>) => ({
  id,
  channel: email ? ('mail' as const) : ('push' as const),
  to: email ? to : t('accounts.phoneOf', { email: to }),
  subject: email?.subject ?? push?.title ?? '',
  attempts,
  lastError: lastError ?? '',
  createdAt,
})

export const listFailed: Controller<typeof api.undelivered> = async (deps, _caller, { query }) => {
  const { items, next } = await pageBySequence(query, (range) => listUndelivered(deps, range))
  return { items: items.map(toUndelivered), next }
}

export const resend: Controller<typeof api.resend> = (deps, _caller, { params }) =>
  deps.transaction((tx) => retryMessage(tx, params.id, tx.clock.steady()))
