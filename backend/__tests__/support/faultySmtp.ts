import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { SMTPServer } from 'smtp-server'

/** A mail server on loopback that can leave one recipient unanswered, or answer every recipient with a refusal. */
export const startFaultySmtp = async () => {
  const faults: { stalledAddress?: string; refusal?: string } = {}
  const stalled: (() => void)[] = []
  const delivered: string[] = []

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, answer) {
      const { stalledAddress, refusal } = faults
      if (address === stalledAddress) {
        stalled.push(answer)
      } else {
        answer(refusal ? Object.assign(new Error(refusal.slice(4)), { responseCode: parseInt(refusal) }) : undefined)
      }
    },
    onData(stream, { envelope }, answer) {
      stream.resume().on('end', () => {
        delivered.push(...envelope.rcptTo.map(({ address }) => address))
        answer()
      })
    },
  })
  server.on('error', () => undefined)
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    port: (listener.address() as AddressInfo).port,
    faults,
    stalled,
    delivered,
    mend() {
      Object.assign(faults, { stalledAddress: undefined, refusal: undefined })
      stalled.splice(0).forEach((answer) => answer())
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  }
}

export type FaultySmtp = Awaited<ReturnType<typeof startFaultySmtp>>
