import { SECOND_MS } from '@rental/rules'
import { useEffect, useState } from 'react'
import { clockOffset, serverNow } from '@/services/serverTime'

/** The server's time, renewed at each interval and whenever the server corrects it. */
export const useNow = (intervalMs = SECOND_MS) => {
  const [now, setNow] = useState(serverNow)

  useEffect(() => {
    const tick = () => setNow(serverNow())
    const timer = setInterval(tick, intervalMs)
    const unsubscribe = clockOffset.subscribe(tick)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [intervalMs])

  return now
}
