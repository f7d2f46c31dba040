import { api, type Booking } from '@rental/contract'
import { isBefore, runningLate } from '@rental/rules'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { serverNow } from '@/services/serverTime'
import { toast } from '@/utils/toast'
import { payForChange } from './payments'

export const runningLateSubject = (bookingId: string) => `running late,${bookingId}`

const sayNotMoved = () => toast(t('booking.runningLate.notMoved'), 'danger')

/** It is a change, and may bring a refund, so it is followed as a payment is. */
export const moveStart = async (booking: Booking) => {
  const change = runningLate(booking, serverNow())
  const about = { subject: runningLateSubject(booking.id), model: booking.car.model }
  const body = change && { ...change.order, expectedTotal: change.quote.total, expectedDue: change.quote.due }
  if (!(body && (await payForChange(booking.id, about, body)))) {
    sayNotMoved()
  }
}

/** The push comes after the start. If the start is ahead again, the push is old and has been acted on. */
export const moveStartFromPush = async (id: string) => {
  const booking = await call(api.booking, { params: { id } }).catch(sayNotMoved)
  if (booking && !isBefore(serverNow(), booking.startAt)) {
    await moveStart(booking)
  }
}
