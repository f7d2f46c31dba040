import { HOUR_MS, MINUTE_MS } from '@rental/rules'
import { eq, sql } from 'drizzle-orm'
import { preparedAhead } from '../gateways/database'
import { t } from '../lang/i18n'
import { tallies } from '../models/users'
import { refuse } from '../utils/refusal'
import { keyedDigest } from '../utils/secrets'
import type { Context, Transaction } from './dependencies'

const LIMITS = {
  signIn: { tries: 10, withinMs: 15 * MINUTE_MS },
  codeRequest: { tries: 5, withinMs: HOUR_MS },
  codeGuess: { tries: 5, withinMs: HOUR_MS },
}

type Kind = keyof typeof LIMITS

const idOf = ({ settings }: Context, kind: string, email: string) => keyedDigest(settings.secret, 'tally', kind, email)

/** The tries that still count. Refuses when they have reached the limit. */
const withinLimit = ({ clock }: Context, kind: Kind, lapses: number[] = []) => {
  const now = clock.steady().getTime()
  const counted = lapses.filter((lapse) => lapse > now)
  if (counted.length >= LIMITS[kind].tries) {
    throw refuse(429, 'too_many', {
      message: t(`accounts.waitBefore.${kind}`, { count: Math.ceil((Math.min(...counted) - now) / MINUTE_MS) }),
    })
  }
  return counted
}

/** Spares costly work for an address that is already at its limit. */
export const checkTally = async (context: Context, kind: Kind, email: string) => {
  const [tally] = await context.db
    .select()
    .from(tallies)
    .where(eq(tallies.id, idOf(context, kind, email)))
  withinLimit(context, kind, tally?.lapses)
}

/**
 * Takes a turn at the address's tally, and refuses at the limit. Right and wrong guesses wait for the same row,
 * so of any number sent at once, to any number of processes, only as many as the limit get an answer.
 */
export const lockTally = async (tx: Transaction, kind: Kind, email: string) => {
  const id = idOf(tx, kind, email)
  const expiresAt = new Date(tx.clock.steady().getTime() + LIMITS[kind].withinMs)
  const [tally] = await tx.db
    .insert(tallies)
    .values({ id, lapses: [], expiresAt })
    .onConflictDoUpdate({ target: tallies.id, set: { expiresAt } })
    .returning()
  const counted = withinLimit(tx, kind, tally?.lapses)
  return {
    async count() {
      await tx.db
        .update(tallies)
        .set({ lapses: [...counted, expiresAt.getTime()] })
        .where(eq(tallies.id, id))
    },
  }
}

const deleteTallies = preparedAhead('delete_tallies', (db) =>
  db.delete(tallies).where(sql`${tallies.id} = any(${sql.placeholder('ids')})`),
)

export const clearTallies = (tx: Transaction, email: string) =>
  deleteTallies(tx, { ids: Object.keys(LIMITS).map((kind) => idOf(tx, kind, email)) })
