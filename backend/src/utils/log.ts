import { isNativeError } from 'node:util/types'
import winston from 'winston'

export type Log = winston.Logger

export const createLog = (level: string): Log =>
  winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  })

/**
 * What may be logged of an error. A query error quotes its values and an HTTP error holds its request,
 * so either could carry a name or a card number.
 */
export const describeError = (error: unknown): { error: string; code?: string; stack?: string } => {
  if (!(error instanceof Error || isNativeError(error))) {
    return { error: 'A value that is not an Error was thrown' }
  }
  const root = error.cause instanceof Error ? error.cause : error
  return {
    error: `${root.name}: ${root.message}`,
    code: 'code' in root ? String(root.code) : undefined,
    stack: root.stack
      ?.split('\n')
      .filter((row) => row.startsWith('    at '))
      .join('\n'),
  }
}
