import { useEffect, useRef, useState } from 'react'
import { messageOf } from '@/services/apiError'
import { announceRefusal } from '@/services/writeNotices'

interface WriteHandlers<Result> {
  onDone?: (result: Result) => unknown
  onRefused?: (error: unknown) => unknown
}

/**
 * Runs an action that calls `write`, once however often it is tapped. It is `busy` until the outcome is known, which
 * can be after the user has left. The handlers are then not called, so they are the place to navigate from.
 */
export const useWrite = <Args extends unknown[], Result>(
  action: (...args: Args) => Promise<Result>,
  handlers: WriteHandlers<Result> = {},
) => {
  const [{ busy, error }, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false })
  // A second tap can come before the render that shows `busy`.
  const running = useRef(false)
  const whileMounted = useRef<WriteHandlers<Result> | null>(null)

  useEffect(() => {
    whileMounted.current = handlers
    return () => {
      whileMounted.current = null
    }
  })

  const run = async (...args: Args) => {
    if (running.current) {
      return
    }
    running.current = true
    setState({ busy: true })
    const [outcome] = await Promise.allSettled([action(...args)])
    running.current = false
    if (outcome.status === 'fulfilled') {
      setState({ busy: false })
      whileMounted.current?.onDone?.(outcome.value)
    } else if (whileMounted.current) {
      setState({ busy: false, error: outcome.reason })
      whileMounted.current.onRefused?.(outcome.reason)
    } else {
      announceRefusal(outcome.reason)
    }
  }

  return {
    run,
    busy,
    error,
    refusal: error === undefined ? undefined : messageOf(error),
    clearRefusal: () => setState((state) => ({ busy: state.busy })),
  }
}
