import { useEffect, useRef, useState } from 'react'

/** Runs one task at a time, and none for `ms` after it, as a fast answer can come in the middle of a double tap. */
export const useCooldown = (ms: number) => {
  const [phase, setPhase] = useState<'ready' | 'running' | 'cooling'>('ready')
  const taken = useRef(false)

  useEffect(() => {
    if (phase !== 'cooling') {
      return
    }
    const timer = setTimeout(() => {
      taken.current = false
      setPhase('ready')
    }, ms)
    return () => clearTimeout(timer)
  }, [phase, ms])

  const run = async (task: () => Promise<unknown>) => {
    if (!taken.current) {
      taken.current = true
      setPhase('running')
      await task().finally(() => setPhase('cooling'))
    }
  }

  return { phase, run }
}
