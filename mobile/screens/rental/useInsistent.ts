import { SECOND_MS } from '@rental/rules'
import { useEffect, useEffectEvent } from 'react'
import { useOnline } from '@/hooks/useOnline'

const PAUSE_MS = 3 * SECOND_MS

/** Sends whenever it is `due` and there is a signal, until it gets through. Only for what is safe to repeat: never a command to a car. */
export const useInsistent = (due: boolean, send: () => Promise<unknown>, onFailure: (error: unknown) => void) => {
  const online = useOnline()
  const sendLatest = useEffectEvent(send)
  const fail = useEffectEvent(onFailure)

  useEffect(() => {
    let wanted = due && online
    let timer: ReturnType<typeof setTimeout>
    const attempt = () =>
      wanted &&
      sendLatest().catch((error: unknown) => {
        if (wanted) {
          fail(error)
          timer = setTimeout(attempt, PAUSE_MS)
        }
      })
    void attempt()
    return () => {
      wanted = false
      clearTimeout(timer)
    }
  }, [due, online])
}
