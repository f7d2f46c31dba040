import type { Booking } from '@rental/contract'
import type { LockAction } from '@rental/rules'
import { useLocation } from '@/hooks/useLocation'
import { useOnline } from '@/hooks/useOnline'
import { locationBlocker, offlineBlocker } from './blockers'
import { useCarCommand } from './useCarCommand'

/** The car's locks. Only the server checks the distance, as the phone's copy of a moving car's position is old. */
export const useDoors = (booking: Booking) => {
  const location = useLocation()
  const { attempt, send, failed } = useCarCommand(booking)
  return {
    attempt,
    failed,
    blocker: offlineBlocker(useOnline()) ?? locationBlocker(location),
    waitingFor: attempt?.state === 'waiting' ? attempt.action : null,
    locked: attempt?.state === 'acked' ? attempt.action === 'lock' : Boolean(booking.carState?.locked),
    operate: (action: LockAction) => location.position && void send(action, location.position),
  }
}
