import type { Booking } from '@rental/contract'
import { COMMAND_MS, hasTheCar, MINUTE_MS, type LockAction, type Position } from '@rental/rules'
import { useEffect, useRef, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { hapticFailure, hapticSuccess } from '@/device/haptics'
import { t } from '@/lang/i18n'
import { refreshBooking, useBooking } from '@/queries/bookings'
import { messageOf } from '@/services/apiError'
import { sendCarCommand, DELIVERY_MS, type CommandOutcome } from '@/services/carCommand'
import { isReturned } from './isReturned'
import { useLiveBooking } from './useLiveBooking'

// For this long after a tap, a late answer shows within a breath.
const FAST_POLL_WINDOW_MS = 2 * MINUTE_MS

/** Its times are by the phone's clock: the wait is the renter's, whatever the server's time does. */
export interface CommandAttempt {
  action: LockAction
  state: 'waiting' | 'refused' | CommandOutcome
  startedAt: number
  endedAt?: number
  refusal?: string
  /** The car was already as asked, so the booking cannot show whether it answered. */
  doneBeforeSending: boolean
}

const showsActionDone = (booking: Booking, action: LockAction) => {
  if (action === 'unlock') {
    return hasTheCar(booking) && booking.carState?.locked === false
  }
  return booking.checkedOutAt ? isReturned(booking) : booking.carState?.locked === true
}

/** The booking has the last word: it shows a late ack, settles a lost answer, and takes over once it is newer than the ack. */
const reconcileAttempt = (booking: Booking, fetchedAt: number, attempt: CommandAttempt): CommandAttempt | undefined => {
  const { action, state, startedAt, endedAt = Infinity, doneBeforeSending } = attempt
  if (state === 'acked') {
    // A booking fetched after the ack already shows its effect.
    return fetchedAt > endedAt ? undefined : attempt
  }
  const ackedLate = state !== 'refused' && !doneBeforeSending && showsActionDone(booking, action)
  if (ackedLate) {
    return { ...attempt, state: 'acked', endedAt: fetchedAt }
  }
  const tooLateToArrive = fetchedAt > startedAt + DELIVERY_MS + COMMAND_MS
  return state === 'connectionLost' && tooLateToArrive ? { ...attempt, state: 'timedOut' } : attempt
}

/** For a renter who is looking at the car and not at the phone. */
const useOutcomeFeedback = (attempt: CommandAttempt | undefined) => {
  const { action, state, refusal } = attempt ?? {}
  useEffect(() => {
    if (state === 'acked') {
      hapticSuccess()
      AccessibilityInfo.announceForAccessibility(t(action === 'lock' ? 'rental.drive.locked' : 'rental.unlock.open'))
    } else if (state === 'timedOut' || state === 'refused') {
      hapticFailure()
      AccessibilityInfo.announceForAccessibility(refusal ?? t('rental.command.timedOut'))
    }
  }, [action, state, refusal])
}

/** The latest command sent from this screen, and the way to send the next. */
export const useCarCommand = (booking: Booking) => {
  const [saved, setSaved] = useState<CommandAttempt>()
  const fetchedAt = useBooking(booking.id).dataUpdatedAt
  const attempt = saved && reconcileAttempt(booking, fetchedAt, saved)
  if (attempt !== saved) {
    setSaved(attempt)
  }
  const state = attempt?.state

  const mayStillAnswer = attempt && state !== 'refused' && fetchedAt < attempt.startedAt + FAST_POLL_WINDOW_MS
  useLiveBooking(booking.id, mayStillAnswer ? 'fast' : 'off')
  useOutcomeFeedback(attempt)

  // Taps can come faster than the screen is drawn.
  const inFlight = useRef(false)
  useEffect(() => {
    inFlight.current = attempt?.state === 'waiting'
  }, [attempt])

  const send = async (action: LockAction, position: Position) => {
    if (inFlight.current) {
      return
    }
    inFlight.current = true
    const sent: CommandAttempt = {
      action,
      state: 'waiting',
      startedAt: Date.now(),
      doneBeforeSending: showsActionDone(booking, action),
    }
    setSaved(sent)
    const result = await sendCarCommand({ bookingId: booking.id, action, position }).then(
      (outcome) => ({ state: outcome }),
      (error: unknown) => ({ state: 'refused', refusal: messageOf(error) }) as const,
    )
    const ended = { ...sent, ...result, endedAt: Date.now() }
    setSaved((latest) => (latest === sent ? ended : latest))
    void refreshBooking(booking.id)
  }

  return { attempt, send, failed: state === 'timedOut' || state === 'connectionLost' || state === 'refused' }
}
