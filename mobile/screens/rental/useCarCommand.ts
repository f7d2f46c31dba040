import type { Booking, LockAction } from '@rental/contract'
import { COMMAND_MS, hasTheCar, type Position } from '@rental/rules'
import { useEffect, useRef, useState } from 'react'
import { feelFailure, feelSuccess } from '@/device/haptics'
import { refreshBooking } from '@/queries/bookings'
import { messageOf } from '@/services/apiError'
import { commandCar, DELIVERY_MS, type CommandOutcome } from '@/services/carCommand'
import { useLiveBooking } from './useLiveBooking'

export interface Attempt {
  action: LockAction
  state: 'waiting' | 'refused' | CommandOutcome
  /** By the phone's clock: the wait is the renter's, whatever the server's time does. */
  startedAt: number
  refusal?: string
  /** The car was already as asked, so the booking cannot show whether it answered. */
  wasSo: boolean
}

const isAsAsked = (booking: Booking, action: LockAction) => {
  if (action === 'unlock') {
    return hasTheCar(booking) && booking.carState?.locked === false
  }
  return booking.checkedOutAt ? booking.status === 'completed' || booking.odometerInDoubt : booking.carState?.locked === true
}

/** The booking has the last word: it shows a late ack, and settles a command whose answer was lost. */
const stateOf = ({ action, state, startedAt, wasSo }: Attempt, booking: Booking, readAt: number) => {
  if (state !== 'refused' && !wasSo && isAsAsked(booking, action)) {
    return 'acked'
  }
  return state === 'unheard' && readAt > startedAt + DELIVERY_MS + COMMAND_MS ? 'silent' : state
}

/** The latest command sent from this screen, and the way to send the next. */
export const useCarCommand = (booking: Booking) => {
  const [sent, setSent] = useState<Attempt>()
  const pending = useRef<Attempt>(undefined)
  const unsettled = sent?.state === 'waiting' || sent?.state === 'silent' || sent?.state === 'unheard'
  const { dataUpdatedAt } = useLiveBooking(booking.id, unsettled ? 'atTheDoor' : 'still')
  const state = sent && stateOf(sent, booking, dataUpdatedAt)
  if (sent && state && state !== sent.state) {
    setSent({ ...sent, state })
  }

  useEffect(() => {
    if (state !== 'waiting') {
      pending.current = undefined
    }
    if (state === 'acked') {
      feelSuccess()
    } else if (state === 'silent' || state === 'refused') {
      feelFailure()
    }
  }, [state])

  const send = async (action: LockAction, position: Position) => {
    if (pending.current) {
      return
    }
    const attempt: Attempt = { action, state: 'waiting', startedAt: Date.now(), wasSo: isAsAsked(booking, action) }
    pending.current = attempt
    setSent(attempt)
    const ending = await commandCar({ bookingId: booking.id, action, position })
      .then((outcome) => ({ state: outcome }), (error: unknown) => ({ state: 'refused', refusal: messageOf(error) } as const))
    setSent((latest) => latest === attempt ? { ...attempt, ...ending } : latest)
    void refreshBooking(booking.id)
  }

  return { attempt: sent, send, failed: state === 'silent' || state === 'unheard' || state === 'refused' }
}
