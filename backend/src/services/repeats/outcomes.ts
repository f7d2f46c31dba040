import { DAY_MS } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { OutcomeRow } from '../../models/outcomes'
import { insertOutcome } from '../../queries/outcomes'
import { refuse } from '../../utils/refusal'
import { keyedDigest, seal, unseal } from '../../utils/secrets'
import type { Context } from '../dependencies'

/** Long, as a phone can hold unsent work for weeks. */
export const KEY_KEPT_MS = 30 * DAY_MS

const ID_FIELDS = ['id', 'userId', 'bookingId']

/** An answer, whether a reply or a refusal. */
export interface Outcome {
  status: number
  body?: unknown
}

const withMentions = ({ status, body }: Outcome) => {
  const mentions = new Set<string>()
  const json = JSON.stringify({ status, body }, (field, value: unknown) => {
    if (typeof value === 'string' && ID_FIELDS.includes(field)) {
      mentions.add(value)
    }
    return value
  })
  return { json, mentions: [...mentions] }
}

/**
 * One sender's key. Everything stored is derived from the key, which is itself not stored, so the table and the
 * server's secret together give away no token, and no digest against which to try passwords.
 */
export const openKey = ({ settings }: Context, sender: string, key: string) => {
  const derive = (...purpose: string[]) => keyedDigest(settings.secret, 'outcome', sender, key, ...purpose)
  const id = derive('id')
  const cipherKey = Buffer.from(derive('cipher'), 'hex')

  return {
    id,

    fingerprintOf: (request: unknown) => derive('request', JSON.stringify(request)),

    /** False if the key has an outcome already. */
    store(context: Context, fingerprint: string | null, outcome: Outcome) {
      const { json, mentions } = withMentions(outcome)
      const sealed = seal(cipherKey, id, Buffer.from(json)).toString('base64')
      return insertOutcome(context, { id, fingerprint, sealed, mentions, createdAt: context.clock.steady() })
    },

    read: ({ sealed }: OutcomeRow): Outcome =>
      sealed === null
        ? refuse(404, 'not_found', { message: t('common.outcomeErased') })
        : JSON.parse(unseal(cipherKey, id, Buffer.from(sealed, 'base64')).toString()),
  }
}
