import type { Endpoint, OnServer, Params } from '@rental/contract'
import type { Caller } from '../queries/sessions'
import type { Dependencies } from '../services/dependencies'
import type { Accepted, FileReply } from '../utils/replies'

type CallerOf<E> = E extends { access: 'public' } ? null : E extends { access: 'anyone' } ? Caller | null : Caller

export interface Input<E extends Endpoint> {
  params: Params<E>
  query: OnServer<E, 'query'>
  body: OnServer<E, 'body'>
  idempotencyKey: E extends { idempotency: 'required' } ? string : string | undefined
  appVersion?: E extends { needsCurrentApp: true } ? string : never
  file: E extends { upload: true } ? Buffer : undefined
}

/** A reply may give an instant as a Date, or as text that PostgreSQL has written already. */
type WithTextInstants<Value> = Value extends Date
  ? Date | string
  : Value extends object
    ? { [Name in keyof Value]: WithTextInstants<Value[Name]> }
    : Value

type Body<E extends Endpoint> = WithTextInstants<OnServer<E, 'reply'>>

type Reply<E extends Endpoint> = E extends { file: string }
  ? FileReply
  : E extends { accepted: unknown }
    ? Body<E> | Accepted<OnServer<E, 'accepted'>>
    : Body<E>

type Answer<E extends Endpoint> = E extends { reply: unknown } | { file: string } ? Promise<Reply<E>> : Promise<void>

/** One use case. It refuses by throwing a Refusal. */
export type Controller<E extends Endpoint> = (deps: Dependencies, caller: CallerOf<E>, input: Input<E>) => Answer<E>
