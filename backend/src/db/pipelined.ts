/**
 * For statements of one transaction that do not need each other's answers: pg's pipeline mode sends them without
 * pausing. Prepared statements go first, in the order given. Unlike `Promise.all`, this waits for every statement
 * before it throws, so that none outlives its transaction.
 */
export const pipelined = async <const Work extends readonly unknown[]>(...work: Work) => {
  // A Drizzle query runs again each time that it is awaited, so each is awaited once only.
  const started = work.map((statement) => Promise.resolve(statement))
  await Promise.allSettled(started)
  return Promise.all(started) as Promise<{ [Index in keyof Work]: Awaited<Work[Index]> }>
}
