import { SECOND_MS } from '@rental/rules'
import { useEffect, useEffectEvent } from 'react'
import { useOnline } from '@/hooks/useOnline'

const RETRY_DELAY_MS = 3 * SECOND_MS

/**
 * Calls `send` while it is `enabled` and the phone is online, and retries until it succeeds. Use it only for requests
 * that are safe to repeat, and never for a command to a car.
 */
export const useSendWithRetry = (
  enabled: boolean,
  send: () => Promise<unknown>,
  onFailure: (error: unknown) => void,
) => {
  const online = useOnline()
  const sendLatest = useEffectEvent(send)
  const fail = useEffectEvent(onFailure)

  useEffect(() => {
    let active = enabled && online
    let timer: ReturnType<typeof setTimeout>
    const attempt = () =>
      active &&
      sendLatest().catch((error: unknown) => {
        if (active) {
          fail(error)
          timer = setTimeout(attempt, RETRY_DELAY_MS)
        }
      })
    void attempt()
    return () => {
      active = false
      clearTimeout(timer)
    }
  }, [enabled, online])
}
