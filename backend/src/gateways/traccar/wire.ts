import { instant, latitude, longitude, odometer } from '@rental/contract'
import { LOCK_ACTIONS, type LockAction } from '@rental/rules'
import * as z from 'zod'
import type { CarReply, CarReport } from '../cars'

export type DoorCommands = Record<
  LockAction,
  {
    /** What the tracker is sent, such as `lvcanopenalldoors`. */
    text: string
    /** Matches the tracker's reply when it has done so. */
    reply: RegExp
  }
>

export const device = z.object({ id: z.int(), uniqueId: z.string() })

const percent = z.number().min(0).max(100).transform(Math.round).optional().catch(undefined)

const position = z.object({
  fixTime: instant,
  valid: z.boolean(),
  latitude,
  longitude,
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

/**
 * A reply is forwarded as a position too. That only copies the last fix, and from Traccar 6.10 nothing but its `result`
 * says so.
 */
export const toReports = ({ position, device }: z.output<typeof forwardedPosition>): CarReport[] => {
  const { result, obdOdometer, fuelLevel, fuelLevelPercentage } = position.attributes
  if (result !== undefined) {
    return []
  }
  const report = {
    deviceId: device.uniqueId,
    at: position.fixTime,
    position: position.valid ? { lat: position.latitude, lng: position.longitude } : undefined,
    odometer: obdOdometer,
    fuelPercent: fuelLevel ?? fuelLevelPercentage,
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

export const toReplies = (commands: DoorCommands, deviceId: string, events: TraccarEvent[]): CarReply[] =>
  events.flatMap((each) => {
    const { result } = each.attributes
    if (each.type !== 'commandResult' || result === undefined) {
      return []
    }
    const fits = LOCK_ACTIONS.filter((action) => result.search(commands[action].reply) >= 0)
    return [{ deviceId, id: replyIdOf(each), at: each.eventTime, text: result.slice(0, LONGEST_REPLY), fits }]
  })
