import type { Access } from '@rental/contract'
import { isStaff } from '@rental/rules'
import type { Request } from 'express'
import type { Context } from '../services/dependencies'
import { createCallerFinder, type Caller } from '../services/sessions'
import { refuse } from '../utils/refusal'

const mayCall = (caller: Caller, access: Access) =>
  access === 'staff' || access === 'fleet'
    ? caller.status !== 'suspended' && (access === 'staff' ? isStaff(caller) : caller.role === 'fleet')
    : true

/** Finds who is calling, and refuses those whom the endpoint does not admit. */
export const createDoorkeeper = (context: Context) => {
  const findCaller = createCallerFinder(context)

  return async (request: Request, access: Access = 'signedIn') => {
    const { authorization } = request.headers
    if (access === 'public' || (access === 'anyone' && !authorization)) {
      return null
    }
    const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1]
    const caller = token ? await findCaller(token) : null
    if (!caller) {
      throw refuse(401, 'signed_out')
    }
    if (!mayCall(caller, access)) {
      throw refuse(403, 'forbidden')
    }
    return caller
  }
}

export type Doorkeeper = ReturnType<typeof createDoorkeeper>
