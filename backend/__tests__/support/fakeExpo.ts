import express from 'express'
import { once } from 'node:events'
import { newId } from '../../src/utils/ids'

const problem = (error, token) => ({ status: 'error', message: `"${token}" could not be reached`, details: { error } })

/**
 * Expo's push relay, on loopback. Put its `url` in EXPO_BASE_URL before the SDK is loaded.
 * `ticketErrors` and `receiptErrors` map a token to the error that it gets.
 */
export const startFakeExpo = async (port = 0) => {
  const accepted = []
  const faults = { down: false, silent: false, ticketErrors: new Map(), receiptErrors: new Map() }

  const server = express()
    .use(express.json(), (_request, response, next) => {
      if (faults.down) {
        response.status(503).json({ errors: [{ code: 'INTERNAL_SERVER_ERROR', message: 'The relay is down' }] })
      } else if (!faults.silent) {
        next()
      }
    })
    .post('/--/api/v2/push/send', (request, response) =>
      response.json({
        data: request.body.map((message) => {
          if (faults.ticketErrors.has(message.to)) {
            return problem(faults.ticketErrors.get(message.to), message.to)
          }
          const id = newId()
          accepted.push({ ...message, id, authorization: request.get('Authorization') })
          return { status: 'ok', id }
        }),
      }),
    )
    .post('/--/api/v2/push/getReceipts', (request, response) =>
      response.json({
        data: Object.fromEntries(
          accepted
            .filter(({ id }) => request.body.ids.includes(id))
            .map(({ id, to }) => [
              id,
              faults.receiptErrors.has(to) ? problem(faults.receiptErrors.get(to), to) : { status: 'ok' },
            ]),
        ),
      }),
    )
    .listen(port, '127.0.0.1')
  await once(server, 'listening')

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    accepted,
    faults,
    stop: () => server.close().closeAllConnections(),
  }
}
