import { SECOND_MS } from '@rental/rules'
import type { Outage } from '../chaos'
import type { Findings } from '../findings'
import type { ServerError } from '../network'

// A busy server finds out that a pooled connection is dead only when it next reads from it.
const NOTICED_WITHIN_MS = 10 * SECOND_MS

const DATABASE_DOWN =
  /ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|terminating connection|not queryable|database system is/

interface LogLine {
  level: string
  message: string
  timestamp: string
  code?: string
  error?: string
}

/** Only a database outage explains a 500 or a logged error. The server must handle every other fault. */
export const checkErrors = (
  { violate, count }: Findings,
  outages: Outage[],
  serverErrors: ServerError[],
  printed: string[],
) => {
  const duringOutage = (from: number, to: number) =>
    outages.some((outage) => to >= outage.from && from <= outage.to + NOTICED_WITHIN_MS)

  for (const { route, from, to } of serverErrors) {
    if (duringOutage(from, to)) {
      count('answers of 500 while the database was down')
    } else {
      violate('no unexplained error', `${route} answered 500 at ${new Date(to).toISOString()}`)
    }
  }

  // A process that is killed may leave half a line.
  for (const line of printed.filter((each) => each.startsWith('{') && each.endsWith('}'))) {
    const { level, message, timestamp, code, error = '' }: LogLine = JSON.parse(line)
    count('emails that met no mail server', Number(message === 'A message was not delivered' && code === 'EPROTOCOL'))
    const loggedAt = Date.parse(timestamp)
    const isExplained = DATABASE_DOWN.test(error) && duringOutage(loggedAt, loggedAt)
    if (level === 'error' && !isExplained) {
      violate('no unexplained error', line)
    }
  }
}
