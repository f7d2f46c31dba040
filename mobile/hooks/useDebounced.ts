import { useEffect, useState } from 'react'

const DELAY_MS = 300

/** What was typed, as it was at the last pause in typing. */
export const useDebounced = <Typed>(text: Typed) => {
  const [debounced, setDebounced] = useState(text)

  useEffect(() => {
    const timer = setTimeout(() => setDebounced(text), DELAY_MS)
    return () => clearTimeout(timer)
  }, [text])

  return debounced
}
