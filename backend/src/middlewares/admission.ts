import { api, type Endpoint } from '@rental/contract'
import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import type { Request, RequestHandler, Response } from 'express'
import { setImmediate as nextTurn } from 'node:timers/promises'
import pLimit from 'p-limit'
import { actsAsStaff } from '../services/accounts/users'
import { forDoors, type Dependencies } from '../services/dependencies'
import { createLane, createLaneForEach, type Waiter } from '../utils/lanes'
import type { Authenticator } from './session'

/** What stands between a renter and the inside of the car, or the end of the rental. */
const DOOR_ENDPOINTS = new Set<Endpoint>([
  api.health,
  api.startCheckIn,
  api.inspect,
  api.sendCommand,
  api.command,
  api.settleKey,
  api.endRental,
  api.staffCommand,
])

export const isForDoors = (endpoint: Endpoint) => DOOR_ENDPOINTS.has(endpoint)

const isLongPoll = (endpoint: Endpoint, request: Request) =>
  endpoint === api.command && Number(request.query.waitMs) > 0

/** Over twice the app's largest photo. */
const SMALL_UPLOAD_BYTES = 2 ** 20
const UPLOAD_STALL_MS = MINUTE_MS

const createUploadLanes = () => ({
  small: createLane({ atOnce: 40, mayWait: 200, waitMs: 30 * SECOND_MS }),
  large: createLane({ atOnce: 2, mayWait: 50, waitMs: MINUTE_MS }),
})

const hangUpOf = (response: Response) => {
  let signal: AbortSignal | undefined
  const watch = () => {
    const connection = new AbortController()
    response.once('close', () => connection.abort())
    return response.closed ? AbortSignal.abort() : connection.signal
  }
  return () => (signal ??= watch())
}

interface Arrival extends Waiter {
  endpoint: Endpoint
  request: Request
  account: string
}

type Admit = (arrival: Arrival, serve: () => Promise<unknown>) => Promise<unknown>

/** Decides when a request is served, and on which of the database's connections. */
export const createAdmission = (deps: Dependencies, { accountOf, callerOf }: Authenticator) => {
  // Fewer than the doors' connections, so a renter whose car's row is held cannot take them all.
  const ownDoors = createLaneForEach({ atOnce: 2, mayWait: 100, waitMs: 10 * SECOND_MS })
  const ownPolls = createLaneForEach({ atOnce: 10, mayWait: 0, waitMs: 0 })
  const allPolls = createLane({ atOnce: 200, mayWait: 0, waitMs: 0 })
  const ownUploads = {
    small: createLaneForEach({ atOnce: 4, mayWait: 200, waitMs: 90 * SECOND_MS }),
    large: createLaneForEach({ atOnce: 1, mayWait: 100, waitMs: 90 * SECOND_MS }),
  }
  // Anyone can make accounts, so those that staff have not approved cannot take the room of a check-in's photos.
  const allUploads = { approved: createUploadLanes(), others: createUploadLanes() }

  let doorsUnderWay = 0
  const oneATurn = pLimit(1)

  const admitToDoors: Admit = (arrival, serve) => {
    if (isLongPoll(arrival.endpoint, arrival.request)) {
      return ownPolls(arrival.account, () => allPolls(serve))
    }
    const serveFirst = () => {
      doorsUnderWay += 1
      return serve().finally(() => (doorsUnderWay -= 1))
    }
    return ownDoors(arrival.account, serveFirst, arrival)
  }

  /**
   * An unlock takes a dozen turns of the event loop, and each would wait for all the requests that came meanwhile. So
   * while one is under way, other requests go on at one a turn.
   */
  const giveWayToDoors =
    (endpoint?: Endpoint): RequestHandler =>
    async (request, _response, next) => {
      if (doorsUnderWay > 0) {
        const atDoors = endpoint && isForDoors(endpoint) && !isLongPoll(endpoint, request)
        if (!atDoors || !(await accountOf(request))) {
          await oneATurn(nextTurn)
        }
      }
      next()
    }

  /** From a fast sender, Node would read 2 MB in each turn. */
  const readSlowlyBesideDoors = (request: Request) =>
    request.on('data', () => {
      if (doorsUnderWay > 0) {
        request.pause()
        setImmediate(() => request.resume())
      }
    })

  /** An upload is held in memory, so none of it is read before its turn. One of unknown length counts as large. */
  const admitUpload: Admit = (arrival, serve) => {
    const { endpoint, request, account } = arrival
    const size = Number(request.headers['content-length']) <= SMALL_UPLOAD_BYTES ? 'small' : 'large'
    const serveUnlessStalled = () => {
      const { socket } = request
      socket.setTimeout(UPLOAD_STALL_MS)
      request.once('end', () => socket.setTimeout(0))
      // Not before the parser listens, as a listener starts the flow.
      request.once('resume', () => readSlowlyBesideDoors(request))
      return serve()
    }
    const joinAll = async () => {
      const caller = await callerOf(deps, request, endpoint.access)
      const approved = caller && (caller.status === 'approved' || actsAsStaff(caller))
      return allUploads[approved ? 'approved' : 'others'][size](serveUnlessStalled, arrival)
    }
    return ownUploads[size](account, joinAll, arrival)
  }

  const admitted = (endpoint: Endpoint, handlerWith: (deps: Dependencies) => RequestHandler): RequestHandler => {
    const atDoors = isForDoors(endpoint)
    const admit = (endpoint.upload && admitUpload) || (atDoors && endpoint !== api.health && admitToDoors)
    return async (request, response, next) => {
      const hangUp = hangUpOf(response)
      const serve = async () => handlerWith({ ...(atDoors ? forDoors(deps) : deps), hangUp })(request, response, next)
      // With no session, the handler refuses before it reads anything.
      const account = admit && (await accountOf(request))
      await (account ? admit({ endpoint, request, account, hangUp }, serve) : serve())
    }
  }

  return { giveWayToDoors, admitted }
}
