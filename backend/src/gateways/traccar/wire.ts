import { instant, latitude, longitude, odometer } from '@rental/contract'
import { CAR_ALARMS, isBefore, LOCK_ACTIONS, STARTER_ACTIONS, type LockAction, type StarterAction } from '@rental/rules'
import * as z from 'zod'
import type { CarReply, CarReport } from '../cars'

interface TrackerCommand {
  /** What the tracker is sent, such as `lvcanopenalldoors`. */
  text: string
  /** Matches the tracker's reply when it has done so. */
  reply: RegExp
}

export type TrackerCommands = Record<LockAction, TrackerCommand> & Partial<Record<StarterAction, TrackerCommand>>

export const server = z.object({ version: z.string().nullish() })

/** Before 6.7, Traccar ignores `noQueue` and keeps an unlock until the car next connects. */
export const honoursNoQueue = (version: string) => {
  const [major = 0, minor = 0] = version.split('.').map((part) => Number.parseInt(part))
  return major > 6 || (major === 6 && minor >= 7)
}

export const device = z.object({ id: z.int(), uniqueId: z.string() })

const percent = z.number().min(0).max(100).transform(Math.round).optional().catch(undefined)

const flag = z.boolean().optional().catch(undefined)

const KMH_A_KNOT = 1.852
// Below this a tracker is running on its own battery. Even cranking leaves a car's supply above it.
const LEAST_SUPPLY_VOLTS = 5

const position = z.object({
  deviceTime: instant.optional(),
  fixTime: instant,
  valid: z.boolean(),
  latitude,
  longitude,
  speed: z
    .number()
    .min(0)
    .max(500)
    .transform((knots) => Math.round(knots * KMH_A_KNOT))
    .optional()
    .catch(undefined),
  attributes: z.object({
    // The dashboard's figure, in metres; 0 is no reading. The plain `odometer` is the tracker's own counter, which no
    // renter can check.
    obdOdometer: z
      .number()
      .positive()
      .transform((metres) => Math.floor(metres / 1000))
      .pipe(odometer)
      .optional()
      .catch(undefined),
    fuelLevel: percent,
    // Its name before Traccar 6.11.
    fuelLevelPercentage: percent,
    ignition: flag,
    motion: flag,
    power: z.number().optional().catch(undefined),
    // Several are joined by commas.
    alarm: z.string().optional().catch(undefined),
    result: z.string().optional(),
  }),
})

export const event = z.object({
  id: z.int(),
  type: z.string(),
  eventTime: instant,
  attributes: z.object({ result: z.string().optional() }),
})

export const forwardedPosition = z.object({ position, device })
export const forwardedEvent = z.object({ event, device })

/** A tracker may raise `powerCut` in one record only, while its voltage goes on showing it. */
const alarmsOf = ({ alarm = '', power = Infinity }: z.output<typeof position>['attributes']) =>
  CAR_ALARMS.filter((name) => alarm.split(',').includes(name) || (name === 'powerCut' && power < LEAST_SUPPLY_VOLTS))

/**
 * A reply is forwarded as a position too. That only copies the last fix, and from Traccar 6.10 nothing but its `result`
 * says so.
 */
export const toReports = ({ position, device }: z.output<typeof forwardedPosition>): CarReport[] => {
  const { fixTime, deviceTime = fixTime, attributes } = position
  if (attributes.result !== undefined) {
    return []
  }
  // With no satellites a record is not valid. One with no place at all is given the last fix, with that fix's time.
  const hasFix = position.valid && !isBefore(fixTime, deviceTime)
  const report = {
    deviceId: device.uniqueId,
    // A position is forwarded before it is saved, so it has no id yet.
    id: `${deviceTime.toISOString()} ${position.latitude} ${position.longitude}`,
    at: deviceTime,
    ...(hasFix && { position: { lat: position.latitude, lng: position.longitude }, speedKmh: position.speed }),
    odometer: attributes.obdOdometer,
    fuelPercent: attributes.fuelLevel ?? attributes.fuelLevelPercentage,
    ignition: attributes.ignition,
    motion: attributes.motion,
    alarms: alarmsOf(attributes),
  }
  return [report]
}

const LONGEST_REPLY = 300

type TraccarEvent = z.output<typeof event>

/** Ids start again when Traccar's database does, so the day is added. An event that it could not save has id 0. */
const replyIdOf = ({ id, eventTime }: TraccarEvent) => {
  const time = eventTime.toISOString()
  return id === 0 ? `0 ${time}` : `${id} ${time.slice(0, 10)}`
}

export const toReplies = (commands: TrackerCommands, deviceId: string, events: TraccarEvent[]): CarReply[] =>
  events.flatMap((each) => {
    const { result } = each.attributes
    if (each.type !== 'commandResult' || result === undefined) {
      return []
    }
    const fits = [...LOCK_ACTIONS, ...STARTER_ACTIONS].filter((action) => commands[action]?.reply.test(result))
    return [{ deviceId, id: replyIdOf(each), at: each.eventTime, text: result.slice(0, LONGEST_REPLY), fits }]
  })
