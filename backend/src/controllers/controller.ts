import type { Endpoint, OnServer, OnWire, Params } from '@rental/contract'
import type { Dependencies } from '../services/dependencies'
import type { Caller } from '../services/sessions'
import type { Accepted, FileReply, JsonReply } from '../utils/replies'

type CallerOf<E> = E extends { access: 'public' } ? null : E extends { access: 'anyone' } ? Caller | null : Caller

export interface Input<E extends Endpoint> {
  params: Params<E>
  query: OnServer<E, 'query'>
  body: OnServer<E, 'body'>
  idempotencyKey: E extends { idempotency: 'required' } ? string : string | undefined
  file: E extends { upload: true } ? Buffer : undefined
}

type Reply<E extends Endpoint> = E extends { file: string }
  ? FileReply
  : E extends { accepted: unknown }
    ? OnServer<E, 'reply'> | Accepted<OnServer<E, 'accepted'>>
    : OnServer<E, 'reply'> | JsonReply<OnWire<E, 'reply'>>

type Answer<E extends Endpoint> = E extends { reply: unknown } | { file: string } ? Promise<Reply<E>> : Promise<void>

/** One use case. It refuses by throwing a Refusal. */
export type Controller<E extends Endpoint> = (deps: Dependencies, caller: CallerOf<E>, input: Input<E>) => Answer<E>
