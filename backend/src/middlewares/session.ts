import type { Access } from '@rental/contract'
import type { Request } from 'express'
import type { Caller, SessionRef } from '../queries/sessions'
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
  const ended = new WeakSet<SessionRef>()

  const sessionOf = async (request: Request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
    return token ? readToken(token) : undefined
  }

  /** Whose limits a request counts against, with no query. A token that is found to have ended has no account. */
  const accountOf = async (request: Request) => {
    const session = await sessionOf(request)
    return session && !ended.has(session) ? session.userId : undefined
  }

  const findCaller = async (on: Context, session: SessionRef) => {
    const caller = await findActiveCaller(on, session)
    ended[caller ? 'delete' : 'add'](session)
    return caller
  }

  /** `on` is the request's own context, so that a door's session is read on the doors' connections. */
  const callerOf = async (on: Context, request: Request, access: Access = 'signedIn') => {
    if (access === 'public' || (access === 'anyone' && !request.headers.authorization)) {
      return null
    }
    const session = await sessionOf(request)
    const caller = session && (await findCaller(on, session))
    if (!caller) {
      throw refuse(401, 'signed_out')
    }
    if (!mayCall(caller, access)) {
      throw refuse(403, 'forbidden')
    }
    return caller
  }

  return { sessionOf, accountOf, callerOf }
}

export type Authenticator = ReturnType<typeof createAuthenticator>
