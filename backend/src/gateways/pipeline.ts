import { setImmediate as nextTurn } from 'node:timers/promises'
import type pg from 'pg'

/** As much of a connection as Drizzle uses. */
export interface Sender {
  query(statement: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult>
}

/** The driver copies each of a statement's own properties by descriptor, which is slow, and keeps its prototype. */
const cheapToCopy = (statement: pg.QueryConfig): pg.QueryConfig => Object.create(statement)

/** A write to the socket costs more than most statements do, so those that are given without a wait between them share one. */
export const senderOn = (client: pg.PoolClient): Sender => ({
  query(statement, values) {
    const { stream } = client.connection
    if (stream.writableCorked === 0) {
      stream.cork()
      process.nextTick(() => stream.uncork())
    }
    return client.query(cheapToCopy(statement), values)
  },
})

// One connection runs its statements in turn, so a crowd is spread over several.
const READS_PER_TRIP = 10

/** Such a statement waits for no row and no disk, so it holds up none that is sent after it for long. */
const onlyReads = ({ text }: pg.QueryConfig) => text.startsWith('select ') && !text.includes(' for ')

/** Outside a transaction, the reads of one turn of the event loop share a connection, whichever requests they come from. */
export const senderOnPool = (pool: pg.Pool): Sender => {
  let trip: { sender: Promise<Sender>; answers: Promise<unknown>[] } | undefined

  const beginTrip = () => {
    const answers: Promise<unknown>[] = []
    const connecting = nextTurn().then(() => {
      trip = undefined
      return pool.connect()
    })
    void connecting.then(
      async (client) => client.release((await Promise.allSettled(answers)).some(({ status }) => status === 'rejected')),
      () => undefined,
    )
    return { sender: connecting.then(senderOn), answers }
  }

  return {
    query(statement, values) {
      if (!onlyReads(statement)) {
        return pool.query(cheapToCopy(statement), values)
      }
      trip = trip && trip.answers.length < READS_PER_TRIP ? trip : beginTrip()
      const answer = trip.sender.then((sender) => sender.query(statement, values))
      trip.answers.push(answer)
      return answer
    },
  }
}

const BEGIN = { text: 'begin' }
const COMMIT = { text: 'commit' }
const ROLLBACK = { text: 'rollback' }

/** Runs `work` between a begin that travels with its first statements and a commit that travels with its last. */
export const inTransaction = async <Result>(
  client: pg.PoolClient,
  work: (sendAhead: (write: Promise<unknown>) => Promise<void>) => Promise<Result>,
) => {
  const sender = senderOn(client)
  const { stream } = client.connection
  const failures: unknown[] = []
  const sendAhead = async (write: Promise<unknown>) => void write.catch((error: unknown) => failures.push(error))
  const throwIfFailed = () => {
    if (failures.length > 0) {
      throw failures[0]
    }
  }

  try {
    await sendAhead(sender.query(BEGIN))
    const result = await work(sendAhead)
    // A write that failed before it left this process would not stop PostgreSQL from committing the rest. By the next turn it has shown.
    stream.cork()
    await nextTurn()
    process.nextTick(() => stream.uncork())
    throwIfFailed()
    const { command } = await sender.query(COMMIT)
    if (command !== 'COMMIT') {
      throw new Error('The transaction was rolled back, as one of its statements failed')
    }
    client.release()
    return result
  } catch (error) {
    await sender.query(ROLLBACK).then(
      () => client.release(),
      () => client.release(true),
    )
    // What follows a failed write fails only because of it.
    throwIfFailed()
    throw error
  }
}
