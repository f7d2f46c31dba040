import { SECOND_MS } from '@rental/rules'

/** PostgreSQL ends a statement before this, so a connection that says nothing for so long is dead. */
export const SILENCE_MS = 10 * SECOND_MS

// Set by statements, as PgBouncer refuses a connection that asks for them at its start.
export const SESSION_TIMEOUTS = `
  set lock_timeout = '5s';
  set statement_timeout = '8s';
  set idle_in_transaction_session_timeout = '10s';
  set tcp_keepalives_idle = 30;
  set tcp_keepalives_interval = 10`

type Timeout = 'lock' | 'statement' | 'silence' | 'pool'

// The driver's own errors have no code.
const BY_CODE_OR_MESSAGE: Partial<Record<string, Timeout>> = {
  '55P03': 'lock',
  '57014': 'statement',
  'Query read timeout': 'silence',
  'timeout exceeded when trying to connect': 'pool',
}

/** Which wait for the database ran out, if that is why a query failed. */
export const timeoutOf = (error: unknown): Timeout | undefined =>
  error instanceof Error
    ? (BY_CODE_OR_MESSAGE['code' in error ? String(error.code) : error.message] ?? timeoutOf(error.cause))
    : undefined
