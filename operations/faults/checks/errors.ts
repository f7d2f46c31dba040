import { SECOND_MS } from '@rental/rules'
import type { Outage } from '../chaos'
import type { Findings } from '../findings'
import type { ServerError } from '../network'

// A busy server finds out that a pooled connection is dead only when it next reads from it.
const NOTICED_WITHIN_MS = 10 * SECOND_MS

const DATABASE_DOWN =
  /ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|terminating connection|not queryable|database system is|Query read timeout/

// These are the server's bounds at work, which a starved machine can reach at any time. The work is tried again.
const WAIT_RAN_OUT = /timeout exceeded when trying to connect|canceling statement due to (statement|lock) timeout/

interface LogLine {
  level: string
  message: string
  timestamp: string
  code?: string
  error?: string
  service?: string
}

/** The run makes each outside service fail, and a server that says so is doing its job. */
const reportsOurFault = ({ message, code, service }: LogLine) =>
  (message === 'A service is failing' && service !== 'database') ||
  (message === 'A photo could not be stored' && code === 'EFBIG')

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
    const logged: LogLine = JSON.parse(line)
    const { level, message, timestamp, code, service, error = '' } = logged
    count('emails that met no mail server', Number(message === 'A message was not delivered' && code === 'EPROTOCOL'))
    const loggedAt = Date.parse(timestamp)
    const ranOut = WAIT_RAN_OUT.test(error)
    count('waits for the database that ran out', Number(ranOut))
    const isExplained =
      ranOut ||
      reportsOurFault(logged) ||
      ((DATABASE_DOWN.test(error) || service === 'database') && duringOutage(loggedAt, loggedAt))
    if (level === 'error' && !isExplained) {
      violate('no unexplained error', line)
    }
  }
}
