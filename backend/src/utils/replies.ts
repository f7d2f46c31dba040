import type { Readable } from 'node:stream'
import type { JsonText } from './jsonText'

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

/** An answer that is already written as JSON. */
export class JsonReply<Body> extends FileReply {
  constructor(override readonly content: JsonText<Body>) {
    super(content, { 'Content-Type': 'application/json' })
  }
}
