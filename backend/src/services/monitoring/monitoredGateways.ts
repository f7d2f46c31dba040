import type { Service } from '../../config/services'
import { Undeliverable, type Mail } from '../../gateways/mail'
import { ServiceFault } from '../../gateways/serviceFault'
import type { Gateways } from '../dependencies'
import type { Monitor } from './monitor'

const UNREACHED_TO_BLAME_SERVER = 3

/** The same gateways, which now tell the monitor how their calls went. */
export const monitoredGateways = (monitor: Monitor, gateways: Gateways): Gateways => {
  const { processor, mailer, pusher, cars, photos } = gateways

  const reported = async <Result>(service: Service, call: Promise<Result>, counts = (_error: unknown) => true) => {
    try {
      const result = await call
      monitor.callWorked(service)
      return result
    } catch (error) {
      if (counts(error)) {
        monitor.callFailed(service, error)
      } else {
        monitor.suspect(service)
      }
      throw error
    }
  }

  /** For a call whose success proves little: a full disk can still be read. */
  const suspected = <Result>(service: Service, call: Promise<Result>) =>
    call.catch((error: unknown) => {
      monitor.suspect(service)
      throw error
    })

  /** Whose mail has failed since the last one went. One full mailbox says nothing of the server, but several do. */
  const unreached = new Set<string>()
  const isMailServersFault = ({ to }: Mail, error: unknown) => {
    if (error instanceof Undeliverable) {
      return false
    }
    if (unreached.size < UNREACHED_TO_BLAME_SERVER) {
      unreached.add(to)
    }
    return error instanceof ServiceFault || unreached.size === UNREACHED_TO_BLAME_SERVER
  }

  return {
    pusher,
    processor: {
      ...processor,
      saveCard: (...args) => reported('bank', processor.saveCard(...args)),
      send: (...args) => reported('bank', processor.send(...args)),
      lookUp: (...args) => suspected('bank', processor.lookUp(...args)),
    },
    mailer: {
      ...mailer,
      send: async (mail) => {
        await reported('mail', mailer.send(mail), (error) => isMailServersFault(mail, error))
        unreached.clear()
      },
    },
    photos: {
      ...photos,
      put: (...args) => reported('photos', photos.put(...args)),
      get: (...args) => suspected('photos', photos.get(...args)),
      remove: (...args) => suspected('photos', photos.remove(...args)),
    },
    cars: {
      ...cars,
      repliesSince: (...args) => suspected('cars', cars.repliesSince(...args)),
      async send(...args) {
        const delivery = await cars.send(...args)
        if (delivery.outcome === 'sent') {
          monitor.callWorked('cars')
        } else if (delivery.outcome === 'unknown') {
          monitor.callFailed('cars', new Error(delivery.why))
        } else {
          monitor.suspect('cars')
        }
        return delivery
      },
    },
  }
}
