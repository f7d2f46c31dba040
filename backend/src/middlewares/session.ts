import type { Access } from '@rental/contract'
import type { Request } from 'express'
import type { Caller } from '../queries/sessions'
import { createCallerFinder } from '../services/accounts/sessions'
import { actsAsStaff } from '../services/accounts/users'
import type { Context } from '../services/dependencies'
import { refuse } from '../utils/refusal'

const mayCall = (caller: Caller, access: Access) => {
  if (access === 'fleet') {
    return actsAsStaff(caller) && caller.role === 'fleet'
  }
  return access !== 'staff' || actsAsStaff(caller)
}

/** Finds who is calling, and refuses those whom the endpoint does not allow. */
export const createAuthenticator = (context: Context) => {
  const findCallerOfToken = createCallerFinder(context)

  return async (request: Request, access: Access = 'signedIn') => {
    const { authorization } = request.headers
    if (access === 'public' || (access === 'anyone' && !authorization)) {
      return null
    }
    const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1]
    const caller = token ? await findCallerOfToken(token) : null
    if (!caller) {
      throw refuse(401, 'signed_out')
    }
    if (!mayCall(caller, access)) {
      throw refuse(403, 'forbidden')
    }
    return caller
  }
}

export type Authenticate = ReturnType<typeof createAuthenticator>
