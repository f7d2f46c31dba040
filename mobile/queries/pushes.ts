import { api, type Me } from '@rental/contract'
import { useEffect, useRef } from 'react'
import { listenForPushes, pushToken } from '@/device/push'
import { useOnline } from '@/hooks/useOnline'
import { call } from '@/services/api'
import { openScreen } from '@/services/navigationRef'
import { queryClient } from '@/services/queryClient'
import { refreshBookings } from './bookings'
import { refreshClaims } from './claims'
import { moveStartFromPush } from './runningLate'

const refresh = (bookingId?: string) => {
  void Promise.all([refreshClaims(), bookingId && refreshBookings()])
  // By its key, as a renter's script holds none of the office's queries.
  void queryClient.invalidateQueries({ queryKey: ['office'] })
}

/** Registers the phone's push token in the background, and handles the pushes that arrive. */
export const usePushes = ({ id, status }: Me) => {
  const online = useOnline()
  const registeredFor = useRef<string>(null)
  const asked = useRef(false)
  // The permission prompt waits until the documents are submitted, so that it does not interrupt the camera.
  const mayAsk = status !== 'draft'

  useEffect(() => {
    if (!online || registeredFor.current === id) {
      return
    }
    let signedIn = true
    const register = async () => {
      const ask = mayAsk && !asked.current
      asked.current ||= ask
      const token = await pushToken({ ask })
      if (token && signedIn) {
        await call(api.addPushToken, { body: { token }, retries: 2 })
        registeredFor.current = id
      }
    }
    // A failure is retried at the next reconnection or start. Every decision also comes by email.
    register().catch(() => {})
    return () => {
      signedIn = false
    }
  }, [id, mayAsk, online])

  useEffect(
    () =>
      listenForPushes({
        onArrive: refresh,
        onTap: (bookingId, action) => {
          refresh(bookingId)
          if (bookingId) {
            openScreen('BookingDetail', { bookingId })
          }
          if (bookingId && action === 'running_late') {
            void moveStartFromPush(bookingId)
          }
        },
      }),
    [],
  )
}
