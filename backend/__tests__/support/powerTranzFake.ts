import express from 'express'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { CHALLENGE_PASSWORD, createBooks } from './powerTranzBooks'

export const MERCHANT = { merchantId: '88800001', password: 'a gateway password' }

const formPage = (action, fields, submitsItself = true) => `<!doctype html><form method="post" action="${action}">
${Object.entries(fields)
  .map(([name, value]) => `<input name="${name}" value="${encodeURIComponent(value)}">`)
  .join('')}
</form>${submitsItself ? '<script>for (const field of document.forms[0]) field.value = decodeURIComponent(field.value); document.forms[0].submit()</script>' : ''}`

/** The form on one of the fake's pages. */
const formOf = (page) => ({
  action: page.match(/action="([^"]+)"/)[1],
  fields: Object.fromEntries(
    [...page.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [name, decodeURIComponent(value)]),
  ),
})

export const submit = async ({ action, fields }) =>
  (await fetch(action, { method: 'POST', body: new URLSearchParams(fields) })).text()

/**
 * Does what a renter's browser does with `RedirectData`, and answers the form that it would post back to the merchant.
 */
export const visitBank = async (page, password = CHALLENGE_PASSWORD) => {
  const form = formOf(await submit(formOf(page)))
  return 'Password' in form.fields
    ? formOf(await submit({ ...form, fields: { ...form.fields, Password: password } }))
    : form
}

/**
 * PowerTranz on loopback. Run on its own (`PORT=9000 npx tsx` this file), it is driven through PATCH /fake/switches,
 * POST /fake/close-all and GET /fake/statement.
 */
export const startPowerTranzFake = async ({ port = 0, random = Math.random } = {}) => {
  const switches = {
    /** The merchant's password, as the gateway has it. */
    password: MERCHANT.password,
    /** Answers wrong credentials with 200 and the code 89, as one source has it, and not with 401. */
    refusesInBody: false,
    delayMs: 0,
    /** The shares of calls, from 0 to 1, that are lost on the way there, and whose answers are lost. */
    loseCalls: 0,
    loseAnswers: 0,
    loseLookUps: 0,
    /** A lost call gets silence until the caller gives up, where it would have had its connection cut. */
    silent: false,
    /** The kind of merchant account that refuses every hold and charge without 3-D Secure. */
    demand3ds: false,
    challengeEveryStep: false,
    /** The code, such as 91, that is answered and recorded for a hold or charge that the bank did make. */
    codeAfterTaking: null,
    refuseTokenCharges: false,
    refuseEarlyRefunds: false,
    /** Fields that replace those of each answer. */
    garble: null,
  }
  const books = createBooks(switches)
  const app = express().use(express.json({ strict: false }), express.urlencoded())
  const server = app.listen(port, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${server.address().port}`

  const mishaps = { calls: 0, answers: 0, lookUps: 0, delays: 0 }
  const lose = (request, what) => {
    mishaps[what] += 1
    return switches.silent || request.socket.destroy()
  }

  // GUESS: 401 for wrong credentials, and 200 for every refusal.
  const refuseCredentials = (response) =>
    switches.refusesInBody ? response.json({ Approved: false, IsoResponseCode: '89' }) : response.sendStatus(401)
  const signedIn = (request, response, next) =>
    request.get('PowerTranz-PowerTranzId') === MERCHANT.merchantId &&
    request.get('PowerTranz-PowerTranzPassword') === switches.password
      ? next()
      : refuseCredentials(response)

  const call = (act) => async (request, response) => {
    if (switches.delayMs > 0) {
      mishaps.delays += 1
      await sleep(switches.delayMs)
    }
    if (random() < switches.loseCalls) {
      return lose(request, 'calls')
    }
    const answer = act(request.body)
    return random() < switches.loseAnswers ? lose(request, 'answers') : response.json({ ...answer, ...switches.garble })
  }

  const conductor = `${url}/api/spi/Conductor`
  for (const type of ['auth', 'sale']) {
    app.post(
      `/api/${type}`,
      signedIn,
      call((body) => books.open(type, body, false)),
    )
    app.post(
      `/api/spi/${type}`,
      signedIn,
      call((body) => {
        const answer = books.open(type, body, true)
        return { ...answer, RedirectData: answer.SpiToken && formPage(conductor, { SpiToken: answer.SpiToken }) }
      }),
    )
  }
  for (const name of ['riskmgmt', 'capture', 'void', 'refund']) {
    app.post(`/api/${name}`, signedIn, call(books[name]))
  }
  app.post('/api/spi/payment', call(books.complete))
  app.post('/api/spi/Conductor', ({ body: { SpiToken, Password } }, response) => {
    const order = books.bySpiToken.get(SpiToken)
    response.send(
      books.asksPassword(order) && Password === undefined
        ? formPage(conductor, { SpiToken, Password: '' }, false)
        : formPage(order.returnUrl, {
            Response: JSON.stringify(books.authenticate(order, Password)),
            TransactionIdentifier: order.id,
            SpiToken,
          }),
    )
  })
  app.get('/api/Transactions/:id', signedIn, (request, response) => {
    if (random() < switches.loseLookUps) {
      return lose(request, 'lookUps')
    }
    const record = books.lookUp(request.params.id)
    return record ? response.json(record) : response.sendStatus(204)
  })

  app.get('/fake/statement', (_request, response) => response.json(books.statement))
  app.patch('/fake/switches', (request, response) => response.json(Object.assign(switches, request.body)))
  app.post('/fake/close-all', (_request, response) => response.json(books.closeAll() ?? {}))

  return {
    url,
    switches,
    /** How often each switch has struck. */
    mishaps,
    statement: () => books.statement,
    /** The body of each hold and charge, without the card. */
    requests: () => [...books.orders.values()].map(({ request }) => request),
    closeAll: books.closeAll,
    stop() {
      server.close()
      server.closeAllConnections()
    },
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  console.log((await startPowerTranzFake({ port: Number(process.env.PORT ?? 0) })).url)
}
