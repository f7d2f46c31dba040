import {
  BOOKING_STATUSES,
  FLEET_STATES,
  INSPECTION_PHASES,
  LOCK_ACTIONS,
  MAX_CALENDAR_DAYS,
  STARTER_STATES,
} from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { calendarDate, id, instant, oneOf, point, queryNumber, reason } from '../fields'
import { fleetCar, papers } from './admin'
import { damage } from './inspections'
import { lockCommand } from './rentals'

/** The columns of the fleet's spreadsheet, in the order of the export. */
export const SHEET_COLUMNS = [
  'plate',
  'model',
  'station',
  'seats',
  'transmission',
  'fuel',
  'hourlyRate',
  'dailyRate',
  'kmPerDayIncluded',
  'extraKmRate',
  'deviceId',
  'keyHint',
  'inMaintenance',
  'insuranceExpiry',
  'fitnessExpiry',
  'revenueLicenseExpiry',
] as const

export const DATE_ORDERS = ['day_first', 'month_first'] as const

const namedCar = z.object({ id, plate: z.string(), model: z.string(), stationId: id, ...papers.shape })

const placedStation = point.extend({ id, name: z.string(), returnRadiusM: z.int() })

const liveFigures = z.object({
  state: z.enum(FLEET_STATES),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  positionAt: instant.nullable(),
  reportedAt: instant.nullable(),
  fuelPercent: z.int().nullable(),
  odometer: z.int().nullable(),
  locked: z.boolean(),
})

const liveCar = namedCar.extend(liveFigures.shape)

const blockForm = z.object({ startAt: instant, endAt: instant, reason })

const block = blockForm.extend({ id, carId: id })

const carFile = fleetCar.extend({
  ...liveFigures.shape,
  station: placedStation,
  starter: z.enum(STARTER_STATES),
  /** The rental that has the car now. */
  activeBookingId: id.nullable(),
  /** Those that have not ended. */
  blocks: z.array(block),
  /** Newest first, each with the booking in which it was first marked. */
  damages: z.array(damage.extend({ bookingId: id, phase: z.enum(INSPECTION_PHASES), createdAt: instant })),
  /** The latest that staff sent, newest first. */
  commands: z.array(
    lockCommand.extend({ by: z.string().nullable(), reason: z.string().nullable(), outcome: z.string().nullable() }),
  ),
})

/** `endAt` is when the car came back, or now while it is overdue. */
const calendarBooking = z.object({
  id,
  carId: id,
  startAt: instant,
  endAt: instant,
  status: z.enum(BOOKING_STATUSES),
  overdue: z.boolean(),
  renterName: z.string().nullable(),
})

const calendar = z.object({
  from: calendarDate,
  stations: z.array(placedStation),
  cars: z.array(namedCar.extend({ inMaintenance: z.boolean() })),
  bookings: z.array(calendarBooking),
  blocks: z.array(block),
})

const sheetChange = z.object({
  row: z.int(),
  plate: z.string(),
  created: z.boolean(),
  cells: z.array(z.object({ column: z.string(), before: z.string(), after: z.string() })),
})

const importResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** The first 500. */
  changes: z.array(sheetChange),
  /** Headings that name nothing of a car. */
  ignoredColumns: z.array(z.string()),
})

/** What a refused import adds to its answer. `row` counts as a spreadsheet does, and `column` is the heading. */
export const importProblems = z.object({
  problems: z.array(z.object({ row: z.int(), column: z.string(), message: z.string() })),
  /** A date can be read two ways. Send the file again with `dateOrder`. */
  needsDateOrder: z.boolean(),
})

export type SheetColumn = (typeof SHEET_COLUMNS)[number]
export type DateOrder = (typeof DATE_ORDERS)[number]
export type LiveCar = z.input<typeof liveCar>
export type CarFile = z.input<typeof carFile>
export type CarBlock = z.input<typeof block>
export type FleetCalendar = z.input<typeof calendar>
export type ImportResult = z.input<typeof importResult>
export type SheetProblem = z.input<typeof importProblems>['problems'][number]

export const fleetApi = {
  fleet: endpoint({
    method: 'get',
    path: '/admin/fleet',
    access: 'fleet',
    summary: 'Every car with its state and its last report, and every station',
    reply: z.object({ cars: z.array(liveCar), stations: z.array(placedStation) }),
  }),
  carFile: endpoint({
    method: 'get',
    path: '/admin/cars/:id',
    access: 'fleet',
    summary: 'A car with its last report, blocks, damage and the commands that staff sent it',
    reply: carFile,
  }),
  carCommand: endpoint({
    method: 'post',
    path: '/admin/cars/:id/command',
    access: 'fleet',
    summary: 'Lock or unlock a car, with or without a booking. It starts no rental',
    body: z.object({ action: oneOf(LOCK_ACTIONS), reason, validUntil: instant.optional() }),
    status: 202,
    reply: lockCommand,
    refusals: { 409: ['command_in_flight'] },
  }),
  calendar: endpoint({
    method: 'get',
    path: '/admin/calendar',
    access: 'fleet',
    summary: 'Every car with its bookings and blocks, for some days from a Guyana date. Left out, a week from today',
    query: z.object({ from: calendarDate.optional(), days: queryNumber(1, MAX_CALENDAR_DAYS).default(7) }),
    reply: calendar,
  }),
  addBlock: endpoint({
    method: 'post',
    path: '/admin/cars/:id/blocks',
    access: 'fleet',
    summary: 'Take a car off sale for a time',
    body: blockForm,
    status: 201,
    reply: block,
    refusals: { 409: ['car_unavailable'] },
  }),
  removeBlock: endpoint({
    method: 'delete',
    path: '/admin/cars/:id/blocks/:blockId',
    access: 'fleet',
    summary: 'Put the time of a block back on sale',
  }),
  exportCars: endpoint({
    method: 'get',
    path: '/admin/cars.csv',
    access: 'fleet',
    summary: 'The fleet, in the columns that the import reads',
    file: 'text/csv',
  }),
  importCars: endpoint({
    method: 'post',
    path: '/admin/cars/import',
    access: 'fleet',
    summary: 'Add and change cars from a CSV or xlsx file, matched by plate. All or nothing: a 400 lists `problems`',
    upload: true,
    spreadsheet: true,
    query: z.object({
      /** Stores nothing. */
      preview: oneOf(['true', 'false']).default('false'),
      /** How to read 01/02/2027, if no other date in the file shows it. */
      dateOrder: oneOf(DATE_ORDERS).optional(),
    }),
    reply: importResult,
    refusals: { 409: ['duplicate'] },
  }),
}
