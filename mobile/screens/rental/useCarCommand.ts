import type { Booking } from '@rental/contract'
import { COMMAND_MS, hasTheCar, MINUTE_MS, type LockAction, type Position } from '@rental/rules'
import { useEffect, useRef, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { feelFailure, feelSuccess } from '@/device/haptics'
import { t } from '@/lang/i18n'
import { refreshBooking, useBooking } from '@/queries/bookings'
import { messageOf } from '@/services/apiError'
import { commandCar, DELIVERY_MS, type CommandOutcome } from '@/services/carCommand'
import { useLiveBooking } from './useLiveBooking'

// For this long after a tap, a late answer shows within a breath.
const WATCH_CLOSELY_MS = 2 * MINUTE_MS

/** Its times are by the phone's clock: the wait is the renter's, whatever the server's time does. */
export interface Attempt {
  action: LockAction
  state: 'waiting' | 'refused' | CommandOutcome
  startedAt: number
  endedAt?: number
  refusal?: string
  /** The car was already as asked, so the booking cannot show whether it answered. */
  wasSo: boolean
}

const isAsAsked = (booking: Booking, action: LockAction) => {
  if (action === 'unlock') {
    return hasTheCar(booking) && booking.carState?.locked === false
  }
  return booking.checkedOutAt
    ? booking.status === 'completed' || booking.odometerInDoubt
    : booking.carState?.locked === true
}

/** The booking has the last word: it shows a late ack, settles a lost answer, and takes over once it is newer than the ack. */
const inLightOf = (booking: Booking, readAt: number, attempt: Attempt): Attempt | undefined => {
  const { action, state, startedAt, endedAt = Infinity, wasSo } = attempt
  if (state === 'acked') {
    return readAt > endedAt ? undefined : attempt
  }
  if (state !== 'refused' && !wasSo && isAsAsked(booking, action)) {
    return { ...attempt, state: 'acked', endedAt: readAt }
  }
  return state === 'unheard' && readAt > startedAt + DELIVERY_MS + COMMAND_MS
    ? { ...attempt, state: 'silent' }
    : attempt
}

/** For a renter who is looking at the car and not at the phone. */
const useOutcomeFeedback = (attempt: Attempt | undefined) => {
  const { action, state, refusal } = attempt ?? {}
  useEffect(() => {
    if (state === 'acked') {
      feelSuccess()
      AccessibilityInfo.announceForAccessibility(t(action === 'lock' ? 'rental.drive.locked' : 'rental.unlock.open'))
    } else if (state === 'silent' || state === 'refused') {
      feelFailure()
      AccessibilityInfo.announceForAccessibility(refusal ?? t('rental.command.silent'))
    }
  }, [action, state, refusal])
}

/** The latest command sent from this screen, and the way to send the next. */
export const useCarCommand = (booking: Booking) => {
  const [kept, setKept] = useState<Attempt>()
  const readAt = useBooking(booking.id).dataUpdatedAt
  const attempt = kept && inLightOf(booking, readAt, kept)
  if (attempt !== kept) {
    setKept(attempt)
  }
  const state = attempt?.state

  useLiveBooking(
    booking.id,
    attempt && state !== 'refused' && readAt < attempt.startedAt + WATCH_CLOSELY_MS ? 'atTheDoor' : 'still',
  )
  useOutcomeFeedback(attempt)

  // Taps can come faster than the screen is drawn.
  const tapped = useRef(false)
  useEffect(() => {
    tapped.current = attempt?.state === 'waiting'
  }, [attempt])

  const send = async (action: LockAction, position: Position) => {
    if (tapped.current) {
      return
    }
    tapped.current = true
    const sent: Attempt = { action, state: 'waiting', startedAt: Date.now(), wasSo: isAsAsked(booking, action) }
    setKept(sent)
    const ending = await commandCar({ bookingId: booking.id, action, position }).then(
      (outcome) => ({ state: outcome }),
      (error: unknown) => ({ state: 'refused', refusal: messageOf(error) }) as const,
    )
    const ended = { ...sent, ...ending, endedAt: Date.now() }
    setKept((latest) => (latest === sent ? ended : latest))
    void refreshBooking(booking.id)
  }

  return { attempt, send, failed: state === 'silent' || state === 'unheard' || state === 'refused' }
}
