import type { Booking } from '@rental/contract'
import { hasTheCar, MINUTE_MS, type LockAction, type Position } from '@rental/rules'
import { useEffect, useRef, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { hapticFailure, hapticSuccess } from '@/device/haptics'
import { t } from '@/lang/i18n'
import { refreshBooking, useBooking } from '@/queries/bookings'
import { messageOf } from '@/services/apiError'
import { sendCarCommand, type CommandOutcome } from '@/services/carCommand'
import { isReturned } from './isReturned'
import { useLiveBooking } from './useLiveBooking'

// The booking is polled quickly for this long after a tap, so that a late ack shows at once.
const FAST_POLL_WINDOW_MS = 2 * MINUTE_MS

/** Times are on the phone's clock, so that a correction to server time cannot change the wait. */
export interface CommandAttempt {
  action: LockAction
  /** `connectionLost`: the car may have acted, and the server is being asked. */
  state: 'waiting' | 'connectionLost' | 'refused' | CommandOutcome
  startedAt: number
  endedAt?: number
  refusal?: string
  /** The car was already in the requested state, so the booking cannot show whether it answered. */
  doneBeforeSending: boolean
}

const mayReachCar = ({ state }: CommandAttempt) => state !== 'refused' && state !== 'notSent'

const showsActionDone = (booking: Booking, action: LockAction) => {
  if (action === 'unlock') {
    return hasTheCar(booking) && booking.carState?.locked === false
  }
  return booking.checkedOutAt ? isReturned(booking) : booking.carState?.locked === true
}

/** Updates an attempt from the latest booking. Returns undefined once the booking alone shows the outcome. */
const reconcileAttempt = (booking: Booking, fetchedAt: number, attempt: CommandAttempt): CommandAttempt | undefined => {
  const { action, state, endedAt = Infinity, doneBeforeSending } = attempt
  if (state === 'acked') {
    // A booking fetched after the ack already shows its effect.
    return fetchedAt > endedAt ? undefined : attempt
  }
  const ackedLate = mayReachCar(attempt) && !doneBeforeSending && showsActionDone(booking, action)
  return ackedLate ? { ...attempt, state: 'acked', endedAt: fetchedAt } : attempt
}

/** Vibrates and announces the outcome, as the renter is looking at the car and not at the phone. */
const useOutcomeFeedback = (attempt: CommandAttempt | undefined) => {
  const { action, state, refusal } = attempt ?? {}
  useEffect(() => {
    if (state === 'acked') {
      hapticSuccess()
      AccessibilityInfo.announceForAccessibility(t(action === 'lock' ? 'rental.drive.locked' : 'rental.unlock.open'))
    } else if (state === 'timedOut' || state === 'notSent' || state === 'refused') {
      hapticFailure()
      AccessibilityInfo.announceForAccessibility(
        refusal ?? t(state === 'notSent' ? 'rental.command.notSentTitle' : 'rental.command.timedOut'),
      )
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

  const mayStillAnswer = attempt && mayReachCar(attempt) && fetchedAt < attempt.startedAt + FAST_POLL_WINDOW_MS
  useLiveBooking(booking.id, mayStillAnswer ? 'fast' : 'off')
  useOutcomeFeedback(attempt)

  // A ref, because a second tap can come before the next render.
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
    const update = (change: Partial<CommandAttempt>) =>
      setSaved((latest) =>
        latest?.startedAt === sent.startedAt && !latest.endedAt ? { ...latest, ...change } : latest,
      )
    const request = { bookingId: booking.id, carId: booking.carId, action, position }
    const result = await sendCarCommand(request, () => update({ state: 'connectionLost' })).then(
      (outcome) => ({ state: outcome }),
      (error: unknown) => ({ state: 'refused', refusal: messageOf(error) }) as const,
    )
    update({ ...result, endedAt: Date.now() })
    void refreshBooking(booking.id)
  }

  return { attempt, send, failed: state !== undefined && state !== 'waiting' && state !== 'acked' }
}
