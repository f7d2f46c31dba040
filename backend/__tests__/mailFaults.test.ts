import { smtpMailer, Undeliverable } from '../src/gateways/mail'
import { ServiceFault } from '../src/gateways/serviceFault'
import { mailDelivery } from '../src/jobs/delivery'
import { queueEmail } from '../src/services/emails/outbox'
import { startFaultySmtp } from './support/faultySmtp'
import { addUser } from './support/fixtures'
import { eventually } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

let smtp, mailer, renter
beforeEach(async () => {
  smtp = await startFaultySmtp()
  mailer = smtpMailer({ host: '127.0.0.1', port: smtp.port, security: 'none', from: 'hello@demo.test' })
  renter = await addUser(world)
})
afterEach(() => smtp.stop())

const deliver = (stopping) => mailDelivery.run({ ...world.deps, mailer }, stopping)
const mail = ({ id }) =>
  world.deps.transaction((tx) => queueEmail(tx, id, { subject: 'News', heading: 'News', paragraphs: [] }))

test('a recipient who stalls, with however many mails, holds up nobody else', async () => {
  smtp.faults.stalledAddress = renter.email
  for (let count = 0; count < 25; count += 1) {
    await mail(renter)
  }
  const stopping = new AbortController()
  const delivering = deliver(stopping.signal)
  await eventually(() => expect(smtp.stalled).toHaveLength(1))

  const { email } = await addUser(world)
  await world.post('/auth/reset-code', null, { email })
  await eventually(() => expect(smtp.delivered).toEqual([email]))
  expect(smtp.stalled).toHaveLength(1)

  stopping.abort()
  smtp.mend()
  expect(await delivering).toBe(smtp.delivered.length)
})

test.each([
  ['553 Sender address rejected', ServiceFault],
  ['550 Relaying denied', ServiceFault],
  ['550 5.1.0 <hello@demo.test>: Sender address rejected: User unknown', ServiceFault],
  ['554 5.7.1 <someone@example.test>: Relay access denied', ServiceFault],
  ['530 Authentication required', ServiceFault],
  [
    '550 5.1.1 <someone@example.test>: Recipient address rejected: User unknown in relay recipient table',
    Undeliverable,
  ],
  ['550 No mailbox for relay.sender@example.test', Undeliverable],
])('"%s" is tried again only if it is our fault', async (refusal, Kind) => {
  smtp.faults.refusal = refusal
  const sent = mailer.send({ to: renter.email, senderName: 'Us', text: 'News', pictures: [], files: [] })
  await expect(sent).rejects.toBeInstanceOf(Kind)
  await mail(renter)
  await deliver()

  smtp.mend()
  world.clock.set(new Date(minutesOn(1)), false)
  await deliver()
  expect(smtp.delivered).toEqual(Kind === ServiceFault ? [renter.email] : [])
})
