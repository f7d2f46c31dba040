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

/** A file that a browser saves. `name` is our own, and never what a user typed. */
export const download = (name: string, content: FileReply['content']) =>
  new FileReply(content, { 'Content-Disposition': `attachment; filename="${name}"` })
