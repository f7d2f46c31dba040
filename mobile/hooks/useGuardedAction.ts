import { useEffect, useRef, useState } from 'react'
import { messageOf } from '@/services/apiError'

/**
 * An action that a double tap does once. A fast answer can come between the two taps, so it rests for `cooldownMs`
 * after a success. After a failure it can be tried again at once.
 */
export const useGuardedAction = (action: () => Promise<unknown>, cooldownMs: number) => {
  const [phase, setPhase] = useState<'ready' | 'running' | 'cooling'>('ready')
  const [refusal, setRefusal] = useState<string>()
  const taken = useRef(false)

  useEffect(() => {
    if (phase !== 'cooling') {
      return
    }
    const timer = setTimeout(() => {
      taken.current = false
      setPhase('ready')
    }, cooldownMs)
    return () => clearTimeout(timer)
  }, [phase, cooldownMs])

  const run = async () => {
    if (taken.current) {
      return
    }
    taken.current = true
    setRefusal(undefined)
    setPhase('running')
    try {
      await action()
      setPhase('cooling')
    } catch (error) {
      taken.current = false
      setRefusal(messageOf(error))
      setPhase('ready')
    }
  }

  return { phase, refusal, run }
}
