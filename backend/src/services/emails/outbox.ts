import type { en } from '../../lang/en'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { EmailContent, PushContent } from '../../models/outbox'
import { insertEmail, insertPushes } from '../../queries/outbox'
import { newId } from '../../utils/ids'
import type { Transaction } from '../dependencies'

/**
 * Written in the transaction of its cause, so neither exists without the other. A deleted account gets nothing.
 * Give `address` for an email that is meant for that address, and must not follow the account to another.
 */
export const queueEmail = async (
  tx: Transaction,
  userId: string | null,
  email: EmailContent,
  address: string | null = null,
) => {
  await insertEmail(tx, { id: newId(), userId, email, address, createdAt: tx.clock.now() })
}

/** Goes to every phone on which the user is signed in. */
export const queuePush = (tx: Transaction, userId: string | null, push: PushContent) =>
  insertPushes(tx, { userId, push, createdAt: tx.clock.now() })

/** A push to the booking's renter, which opens the booking when it is tapped. */
export const pushToRenter = (tx: Transaction, { id, userId }: BookingRow, text: Omit<PushContent, 'bookingId'>) =>
  queuePush(tx, userId, { ...text, bookingId: id })

/** One of the pushes in `lang/en/rentals.ts`. */
export const rentalPush = (name: keyof typeof en.rentals.push, values?: Record<string, string>) => ({
  title: t(`rentals.push.${name}.title`),
  body: t(`rentals.push.${name}.body`, values),
})
