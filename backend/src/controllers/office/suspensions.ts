import type { api } from '@rental/contract'
import { and, desc, eq } from 'drizzle-orm'
import { t } from '../../lang/i18n'
import { bookings } from '../../models/bookings'
import { staffActions } from '../../models/staffActions'
import { changeUser, lockUser } from '../../services/accountViews'
import { queueMail } from '../../services/outbox'
import { cancelInFull, lockAtRest, lockCars } from '../../services/rescues'
import { recordAction } from '../../services/staffActions'
import { conflict } from '../../utils/refusal'
import type { Controller } from '../controller'

const letterOn = (change: 'suspended' | 'reinstated') => ({
  subject: t(`office.${change}.subject`),
  heading: t(`office.${change}.subject`),
  paragraphs: [t(`office.${change}.body`)],
})

export const suspendUser: Controller<typeof api.suspendUser> = (deps, caller, { params: { id }, body: { reason } }) =>
  deps.transaction(async (tx) => {
    const user = await lockUser(tx, id)
    if (user.status === 'suspended' || id === caller.id) {
      throw conflict('wrong_state', {
        message: t(id === caller.id ? 'office.cannotSuspendSelf' : 'office.alreadySuspended'),
      })
    }
    await changeUser(tx, id, { status: 'suspended' })
    await recordAction(tx, { action: 'suspend', reason, staffId: caller.id, userId: id, statusBefore: user.status })
    await queueMail(tx, id, letterOn('suspended'))

    const confirmed = await tx.db
      .select()
      .from(bookings)
      .where(and(eq(bookings.userId, id), eq(bookings.status, 'confirmed')))
    await lockCars(
      tx,
      confirmed.map((booking) => booking.carId),
    )
    // Closing takes the receipt counter, which comes after every other lock.
    const locked = []
    for (const seen of confirmed) {
      locked.push((await lockAtRest(tx, seen)).booking)
    }
    for (const booking of locked.filter(({ status }) => status === 'confirmed')) {
      await cancelInFull(tx, booking, t('office.cancelled.bySuspension'))
    }
  })

export const reinstateUser: Controller<typeof api.reinstateUser> = (
  deps,
  caller,
  { params: { id }, body: { reason } },
) =>
  deps.transaction(async (tx) => {
    if ((await lockUser(tx, id)).status !== 'suspended') {
      throw conflict('wrong_state', { message: t('office.notSuspended') })
    }
    const [suspension] = await tx.db
      .select()
      .from(staffActions)
      .where(and(eq(staffActions.userId, id), eq(staffActions.action, 'suspend')))
      .orderBy(desc(staffActions.seq))
      .limit(1)
    await changeUser(tx, id, { status: suspension?.statusBefore ?? 'draft' })
    await recordAction(tx, { action: 'reinstate', reason, staffId: caller.id, userId: id })
    await queueMail(tx, id, letterOn('reinstated'))
  })
