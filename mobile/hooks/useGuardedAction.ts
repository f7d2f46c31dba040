import { useEffect, useState } from 'react'
import { useWrite } from './useWrite'

/** An action that rests for `cooldownMs` after a success. After a failure it can be tried again at once. */
export const useGuardedAction = (action: () => Promise<unknown>, cooldownMs: number) => {
  const [cooling, setCooling] = useState(false)
  const { run, busy, refusal } = useWrite(action, { onDone: () => setCooling(true) })

  useEffect(() => {
    if (cooling) {
      const timer = setTimeout(() => setCooling(false), cooldownMs)
      return () => clearTimeout(timer)
    }
  }, [cooling, cooldownMs])

  return { busy, cooling, refusal, run: () => !cooling && run() }
}
