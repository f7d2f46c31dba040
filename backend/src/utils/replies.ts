import type { Readable } from 'node:stream'

/** An endpoint's second outcome, answered with 202. */
export class Accepted<Body> {
  constructor(readonly accepted: Body) {}
}

/** The answer of an endpoint that gives a file. */
export class FileReply {
  constructor(
    readonly content: Buffer | string | Readable,
    readonly headers: Record<string, string> = {},
  ) {}
}
