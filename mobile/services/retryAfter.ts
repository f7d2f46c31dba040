import { retryAfterMs, wasTurnedAway } from './apiError'

/** Resolves at once unless the server said when to come back. */
export const waitAsAsked = async (error: unknown) => {
  const ms = retryAfterMs(error)
  if (ms > 0) {
    await new Promise((resolve) => setTimeout(resolve, ms))
  }
}

/** Sends again for as long as a busy server turns the request away, and `withinMs` allows. Then throws its refusal. */
export const sendWhenAdmitted = async <Answer>(send: () => Promise<Answer>, withinMs: number) => {
  const deadline = Date.now() + withinMs
  for (;;) {
    try {
      return await send()
    } catch (error) {
      if (!wasTurnedAway(error) || Date.now() + retryAfterMs(error) >= deadline) {
        throw error
      }
      await waitAsAsked(error)
    }
  }
}
