import type { Access } from '@rental/contract'
import type { Request } from 'express'
import type { Caller } from '../queries/sessions'
import { createTokenReader, findActiveCaller } from '../services/accounts/sessions'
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
  const readToken = createTokenReader(context)

  const sessionOf = async (request: Request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
    return token ? readToken(token) : undefined
  }

  const callerOf = async (request: Request, access: Access = 'signedIn') => {
    if (access === 'public' || (access === 'anyone' && !request.headers.authorization)) {
      return null
    }
    const session = await sessionOf(request)
    const caller = session && (await findActiveCaller(context, session))
    if (!caller) {
      throw refuse(401, 'signed_out')
    }
    if (!mayCall(caller, access)) {
      throw refuse(403, 'forbidden')
    }
    return caller
  }

  return { sessionOf, callerOf }
}

export type Authenticator = ReturnType<typeof createAuthenticator>
