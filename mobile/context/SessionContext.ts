import type { Me } from '@rental/contract'
import { createContext, use } from 'react'

export const SessionContext = createContext<Me | null>(null)

/** Null for a visitor. */
export const useOptionalMe = () => use(SessionContext)

/** For the screens of someone who is signed in. */
export const useMe = () => {
  const me = useOptionalMe()
  if (!me) {
    throw new Error('useMe needs a signed-in user')
  }
  return me
}
