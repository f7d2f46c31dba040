/** Stops waiting for `work` after `ms`. The work itself is not stopped. */
export const within = <Result>(ms: number, work: PromiseLike<Result>) => {
  let timer: NodeJS.Timeout
  const late = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(Object.assign(new Error('No answer came in time'), { code: 'ETIMEDOUT' })), ms)
  })
  return Promise.race([work, late]).finally(() => clearTimeout(timer))
}
