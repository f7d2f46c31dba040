import { addMs, MINUTE_MS, SECOND_MS } from '@rental/rules'
import { and, asc, eq, getTableColumns, gt, inArray, isNotNull, lte, sql } from 'drizzle-orm'
import pLimit from 'p-limit'
import { prepared } from '../gateways/database'
import { Undeliverable } from '../gateways/mail'
import { outbox, pushTickets } from '../models/outbox'
import { pushTokens, users } from '../models/users'
import type { Dependencies } from '../services/dependencies'
import { composeMail } from '../services/letters'
import { describeError } from '../utils/log'
import type { Job } from './job'

const BATCH = 10

// Short, and renewed while a message is being sent, so that what a dead process held is soon free again.
export const LEASE_MS = 15 * SECOND_MS
const LONGEST_WAIT_MS = 10 * MINUTE_MS
const RECEIPT_READY_MS = 15 * MINUTE_MS

const { placeholder } = sql

const claimDue = (content: 'letter' | 'push') =>
  prepared(`claim_due_${content}`, (db) => {
    const now = sql`${placeholder('now')}`
    const due = db
      .select({ id: outbox.id })
      .from(outbox)
      .where(and(isNotNull(outbox[content]), lte(outbox.dueAt, now), lte(outbox.leasedUntil, now)))
      .orderBy(asc(outbox.dueAt), asc(outbox.seq))
      .limit(BATCH)
      .for('no key update', { skipLocked: true })
    return db
      .update(outbox)
      .set({ leasedUntil: sql`${placeholder('leasedUntil')}` })
      .from(users)
      .where(and(sql`${outbox.id} = any(array${due})`, eq(users.id, outbox.userId)))
      .returning({ ...getTableColumns(outbox), email: users.email, firstName: users.firstName })
  })

type Message = Awaited<ReturnType<ReturnType<typeof claimDue>>>[number]

interface Channel {
  content: 'letter' | 'push'
  maxAttempts: number
  send(deps: Dependencies, message: Message): Promise<void>
}

const forgetMessages = prepared('forget_messages', (db) =>
  db.delete(outbox).where(sql`${outbox.id} = any(${placeholder('ids')})`),
)

/** False if the message was not delivered, and is now set to be tried again or given up. */
const deliver = async (deps: Dependencies, { send, maxAttempts }: Channel, message: Message) => {
  try {
    await send(deps, message)
  } catch (error) {
    const attempts = message.attempts + 1
    const givenUp = error instanceof Undeliverable || attempts >= maxAttempts
    const dueAt = givenUp ? null : addMs(deps.clock.steady(), Math.min(LONGEST_WAIT_MS, SECOND_MS * 2 ** attempts))
    // A mail server's words may quote the address, so they stay in the row, which goes with the account.
    const { error: words, code } = describeError(error)
    deps.log.warn('A message was not delivered', { id: message.id, attempts, givenUp, code })
    await deps.db
      .update(outbox)
      .set({ attempts, dueAt, leasedUntil: new Date(0), lastError: words.replace(/^Error: /, '').slice(0, 300) })
      .where(eq(outbox.id, message.id))
    return false
  }
  return true
}

const deliveryJob = (name: string, channel: Channel): Job => {
  const claim = claimDue(channel.content)

  const run = async (deps: Dependencies) => {
    const leaseEnd = () => addMs(deps.clock.steady(), LEASE_MS)
    const batch = await claim(deps, { now: deps.clock.steady().toISOString(), leasedUntil: leaseEnd().toISOString() })
    if (batch.length === 0) {
      return 0
    }
    const stillHeld = and(
      inArray(
        outbox.id,
        batch.map(({ id }) => id),
      ),
      gt(outbox.leasedUntil, new Date(0)),
    )
    const logFailure = (error: unknown) => deps.log.error('The outbox could not be updated', describeError(error))
    // Two statements that each change several of these rows could deadlock.
    const inTurn = pLimit(1)
    const renewal = setInterval(
      () => inTurn(() => deps.db.update(outbox).set({ leasedUntil: leaseEnd() }).where(stillHeld)).catch(logFailure),
      LEASE_MS / 3,
    )

    const sent: string[] = []
    const deliverAndForget = async (message: Message) => {
      if (await deliver(deps, channel, message)) {
        sent.push(message.id)
        await inTurn(() => (sent.length > 0 ? forgetMessages(deps, { ids: sent.splice(0) }) : undefined))
      }
    }

    // Different people's messages go side by side, and one person's in the order written.
    const lastOfUser = new Map<string, Promise<unknown>>()
    for (const message of batch.sort((one, other) => one.seq - other.seq)) {
      const earlier = lastOfUser.get(message.userId) ?? Promise.resolve()
      lastOfUser.set(message.userId, earlier.then(() => deliverAndForget(message)).catch(logFailure))
    }
    await Promise.all(lastOfUser.values())
    clearInterval(renewal)
    return batch.length
  }

  return { name, everyMs: 200, hurriesAfter: BATCH, run }
}

/** Tried for about three days. */
export const mailDelivery = deliveryJob('deliver mail', {
  content: 'letter',
  maxAttempts: 440,
  async send(deps, message) {
    if (message.letter) {
      await deps.mailer.send(await composeMail(deps, message, message.letter))
    }
  },
})

/** Tried for about half an hour, after which news of a rental would only mislead. */
export const pushDelivery = deliveryJob('deliver pushes', {
  content: 'push',
  maxAttempts: 11,
  async send({ db, clock, pusher }, { push, pushToken }) {
    if (!push || !pushToken) {
      return
    }
    const ticket = await pusher.send({
      to: pushToken,
      title: push.title,
      body: push.body,
      data: { bookingId: push.bookingId },
    })
    const thisPhone = eq(pushTokens.token, pushToken)
    if (ticket === null) {
      await db.delete(pushTokens).where(thisPhone)
      return
    }
    const dueAt = addMs(clock.steady(), RECEIPT_READY_MS).toISOString()
    await db
      .insert(pushTickets)
      .select(sql`select ${ticket}, token, ${dueAt} from ${pushTokens} where ${thisPhone} for key share`)
  },
})

/** Each ticket is asked about once. If the answer is lost, the next push to that phone brings another. */
export const pushReceipts: Job = {
  name: 'read push receipts',
  everyMs: MINUTE_MS,
  async run({ db, clock, pusher, log }) {
    const due = db
      .select({ id: pushTickets.id })
      .from(pushTickets)
      .where(lte(pushTickets.dueAt, clock.steady()))
      .limit(300)
    const tickets = await db.delete(pushTickets).where(inArray(pushTickets.id, due)).returning()
    const failures = tickets.length > 0 ? await pusher.failures(tickets.map(({ id }) => id)) : []
    for (const { ticket, cause, dead } of failures) {
      if (dead) {
        await db.delete(pushTokens).where(
          inArray(
            pushTokens.token,
            tickets.filter(({ id }) => id === ticket).map(({ token }) => token),
          ),
        )
      } else {
        log.error('A push did not reach its phone', { cause })
      }
    }
    return tickets.length
  },
}
