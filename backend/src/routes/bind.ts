import { SERVER_TIME_HEADER, successStatus, type Endpoint } from '@rental/contract'
import type { RequestHandler, Response } from 'express'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { Controller } from '../controllers/controller'
import { readInput } from '../middlewares/input'
import type { Authenticate } from '../middlewares/session'
import type { Dependencies } from '../services/dependencies'
import { Accepted, FileReply } from '../utils/replies'

export interface Route {
  endpoint: Endpoint
  handler(deps: Dependencies, authenticate: Authenticate): RequestHandler
}

const send = async (endpoint: Endpoint, response: Response, reply: unknown) => {
  if (reply instanceof FileReply) {
    response.type(endpoint.file ?? 'bin').set(reply.headers)
    await (reply.content instanceof Readable ? pipeline(reply.content, response) : response.send(reply.content))
  } else if (reply instanceof Accepted) {
    response.status(202).json(reply.accepted)
  } else {
    response.status(successStatus(endpoint)).json(reply)
  }
}

export const bind = <E extends Endpoint>(endpoint: E, controller: NoInfer<Controller<E>>): Route => ({
  endpoint,
  handler: (deps, authenticate) => async (request, response) => {
    response.setHeader('Cache-Control', 'no-store')
    const answer = async () => {
      const caller = await authenticate(request, endpoint.access)
      const input = await readInput(endpoint, request, response)
      // The endpoint's own access and schemas produced both, which the compiler cannot follow through a generic.
      return controller(deps, caller as never, input as never)
    }
    const reply = await answer().finally(() => response.setHeader(SERVER_TIME_HEADER, deps.clock.now().toISOString()))
    await send(endpoint, response, reply)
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
