import {
  MIN_APP_VERSION_HEADER,
  repeatSafety,
  SERVER_TIME_HEADER,
  successStatus,
  type Endpoint,
} from '@rental/contract'
import type { RequestHandler, Response } from 'express'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { Controller } from '../controllers/controller'
import { readInput } from '../middlewares/input'
import type { Authenticator } from '../middlewares/session'
import type { Dependencies } from '../services/dependencies'
import { refuseIfPaused } from '../services/outages/pause'
import { findFirstOutcome, runOnce } from '../services/repeats/once'
import type { Outcome } from '../services/repeats/outcomes'
import { Refusal } from '../utils/refusal'
import { Accepted, FileReply } from '../utils/replies'
import { worksWhilePaused } from './whilePaused'

export interface Route {
  endpoint: Endpoint
  handler(deps: Dependencies, authenticator: Authenticator): RequestHandler
}

interface BindOptions<E extends Endpoint> {
  /** For a write that makes its reply after its one transaction. This answers a repeat, and changes nothing. */
  answerRepeat?: Controller<E>
}

const outcomeOf = (endpoint: Endpoint, reply: unknown): Outcome =>
  reply instanceof Accepted ? { status: 202, body: reply.accepted } : { status: successStatus(endpoint), body: reply }

const send = async (endpoint: Endpoint, response: Response, { status, body }: Outcome) => {
  if (body instanceof FileReply) {
    response.type(endpoint.file ?? 'bin').set(body.headers)
    await (body.content instanceof Readable ? pipeline(body.content, response) : response.send(body.content))
  } else {
    response.status(status).json(body)
  }
}

/** With no token, keys are per email address. */
const addressIn = (body: unknown) => `address ${body instanceof Object && 'email' in body ? String(body.email) : ''}`

export const bind = <E extends Endpoint>(
  endpoint: E,
  controller: NoInfer<Controller<E>>,
  { answerRepeat }: NoInfer<BindOptions<E>> = {},
): Route => ({
  endpoint,
  handler: (deps, authenticator) => async (request, response) => {
    response.setHeader('Cache-Control', 'no-store')
    if (deps.settings.minAppVersion) {
      response.setHeader(MIN_APP_VERSION_HEADER, deps.settings.minAppVersion)
    }
    const answer = async () => {
      const caller = await authenticator.callerOf(deps, request, endpoint.access)
      const input = await readInput(endpoint, request, response)
      const call = async (useCase: Controller<E>, on = deps) => {
        if (!worksWhilePaused(endpoint)) {
          await refuseIfPaused(deps)
        } else if (caller) {
          await deps.uptime.catchUp()
        }
        // The endpoint's own access and schemas produced both, which the compiler cannot follow through a generic.
        return useCase(on, caller as never, input as never)
      }
      if (input.idempotencyKey === undefined || repeatSafety(endpoint) === 'ownKey') {
        return outcomeOf(endpoint, await call(controller))
      }
      return runOnce(deps, {
        endpoint,
        sender: caller?.id ?? addressIn(input.body),
        key: input.idempotencyKey,
        input,
        run: (keyed) => call(controller, keyed),
        answerRepeat: answerRepeat && (() => call(answerRepeat)),
      })
    }
    const answerEndedSession = async (error: unknown) => {
      const signedOut = error instanceof Refusal && error.status === 401
      const session = signedOut && endpoint.endsSession && (await authenticator.sessionOf(request))
      if (!session) {
        throw error
      }
      const { idempotencyKey: key, ...input } = await readInput(endpoint, request, response)
      const first = key && (await findFirstOutcome(deps, { endpoint, sender: session.userId, key, input }))
      return first || Promise.reject(error)
    }
    const outcome = await answer()
      .catch(answerEndedSession)
      .finally(() => response.setHeader(SERVER_TIME_HEADER, deps.clock.now().toISOString()))
    await send(endpoint, response, outcome)
  },
})

type AdminAction = 'list' | 'create' | 'edit' | 'remove'

/** Binds the four Admin endpoints of a resource to the controllers of the same names. */
export const bindAdmin = <Api extends Record<AdminAction, Endpoint>>(
  endpoints: Api,
  controllers: NoInfer<{ [Action in AdminAction]: Controller<Api[Action]> }>,
) => [
  bind<Api['list']>(endpoints.list, controllers.list),
  bind<Api['create']>(endpoints.create, controllers.create),
  bind<Api['edit']>(endpoints.edit, controllers.edit),
  bind<Api['remove']>(endpoints.remove, controllers.remove),
]
