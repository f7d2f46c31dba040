import {
  BOOKING_STATUSES,
  formatNumber,
  LOCK_ACTIONS,
  MOVEMENT_KINDS,
  MOVEMENT_STATES,
  USER_STATUSES,
  type staffCompletion,
} from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import {
  amount,
  calendarDate,
  id,
  instant,
  oneOf,
  pageOf,
  pageQuery,
  paragraph,
  queryNumber,
  reason,
  wholeNumber,
} from '../fields'
import { t } from '../lang/i18n'
import { booking, receipt } from './bookings'
import { changesApi } from './changes'
import { helpReport } from './help'
import { conditionReport, odometer } from './inspections'
import { expectedTotal } from './payments'
import { auditedCommand } from './rentals'

export const STAFF_ACTIONS = [
  'lock',
  'unlock',
  'move',
  'cancel',
  'waive',
  'complete',
  'refund',
  'suspend',
  'reinstate',
] as const

/** With those that are taken on a person's page alone. */
export const RECORDED_ACTIONS = [...STAFF_ACTIONS, 'correctEmail', 'addStaff', 'removeStaff'] as const

export const recordedAction = z.object({
  action: z.enum(RECORDED_ACTIONS),
  reason: z.string(),
  by: z.string().nullable(),
  createdAt: instant,
})

const staffBooking = booking.extend({ renterName: z.string().nullable() })

const ledgerEntry = z.object({
  id: z.string(),
  kind: z.enum(MOVEMENT_KINDS),
  amount,
  state: z.enum(MOVEMENT_STATES),
  message: z.string().nullable(),
  createdAt: instant,
})

const bookingFile = staffBooking.extend({
  renter: z
    .object({
      id,
      email: z.string(),
      phone: z.string(),
      status: z.enum(USER_STATUSES),
      validatedName: z.string().nullable(),
    })
    .nullable(),
  condition: conditionReport,
  helpReports: z.array(helpReport),
  commands: z.array(auditedCommand),
  ledger: z.array(ledgerEntry),
  receipt: receipt.nullable(),
  actions: z.array(recordedAction),
})

const attentionItem = z.object({
  id: z.string(),
  kind: z.string(),
  message: z.string(),
  /** Where staff go to deal with it. */
  place: z.enum(['booking', 'account', 'reviews', 'undelivered', 'cars', 'holidays']),
  bookingId: id.nullable(),
  carId: id.nullable().optional(),
  userId: id.nullable().optional(),
  since: instant.nullable(),
  /** An event stays until someone dismisses it. A state of affairs goes when it is mended. */
  dismissible: z.boolean(),
})

export type StaffBooking = z.input<typeof staffBooking>
export type BookingFile = z.input<typeof bookingFile>
export type AttentionItem = z.input<typeof attentionItem>

export const reasonForm = z.object({ reason })

export const staffOdometerMessage = ({
  problem,
  km,
}: Extract<ReturnType<typeof staffCompletion>, { problem: string }>) =>
  t(`staffOdometer.${problem}`, { km: formatNumber(km) })

const bookingAction = <const Action extends string, Shape extends z.ZodRawShape>(
  action: Action,
  summary: string,
  shape: Shape,
  codes: string[] = [],
) =>
  endpoint({
    method: 'post',
    path: `/admin/bookings/:id/${action}`,
    access: 'fleet',
    summary,
    body: reasonForm.extend(shape),
    reply: bookingFile,
    refusals: { 409: ['wrong_state', 'command_in_flight', ...codes] },
  })

export const officeApi = {
  attention: endpoint({
    method: 'get',
    path: '/staff/attention',
    access: 'staff',
    summary: 'What needs attention, most urgent first',
    reply: pageOf(attentionItem),
  }),
  dismissAlert: endpoint({
    method: 'post',
    path: '/staff/attention/:id/dismiss',
    access: 'staff',
    summary: 'Mark an event as dealt with',
  }),
  searchBookings: endpoint({
    method: 'get',
    path: '/admin/bookings',
    access: 'fleet',
    summary: "Every booking, latest start first. `q` finds a renter's name, email or phone, a plate, or a booking id",
    query: pageQuery.extend({
      q: paragraph(100).optional(),
      carId: id.optional(),
      stationId: id.optional(),
      userId: id.optional(),
      /** The number of an invoice or a credit note. */
      invoice: queryNumber(1, 999_999_999).optional(),
      /** Bookings that had their car at some moment from one to the other, by when it really came back. */
      from: instant.optional(),
      to: instant.optional(),
      status: oneOf([...BOOKING_STATUSES, 'open']).optional(),
    }),
    reply: pageOf(staffBooking),
  }),
  bookingFile: endpoint({
    method: 'get',
    path: '/admin/bookings/:id',
    access: 'fleet',
    summary: 'A booking with its inspections, commands, ledger and receipt',
    reply: bookingFile,
  }),
  staffReceipt: endpoint({
    method: 'get',
    path: '/admin/bookings/:id/receipt',
    access: 'fleet',
    summary: 'The tax invoice of any closed booking',
    reply: receipt,
    refusals: { 409: ['not_closed'] },
  }),
  staffCommand: bookingAction(
    'command',
    'Lock or unlock the car from the office',
    { action: oneOf(LOCK_ACTIONS), validUntil: instant.optional() },
    ['car_not_back'],
  ),
  moveChoices: endpoint({
    method: 'get',
    path: '/admin/bookings/:id/free-cars',
    access: 'fleet',
    summary: "The cars that are free for a booking's times, nearest to its station first",
    query: pageQuery,
    reply: changesApi.replacements.reply,
  }),
  moveBooking: bookingAction(
    'move',
    'Move a confirmed booking to another car, at the price that it was sold for',
    { carId: id },
    ['car_unavailable'],
  ),
  staffCancel: bookingAction(
    'cancel',
    'Cancel with a full refund, and lock the car where it is. With `expectedStatus`, another status is refused',
    { expectedStatus: oneOf(BOOKING_STATUSES).optional() },
  ),
  waiveRental: bookingAction('waive', 'Make an active rental free. It stays open until the car is back', {}),
  staffComplete: bookingAction(
    'complete',
    'Complete a rental. `kmStart` and `kmEnd` replace its figures. With `expectedCharge`, another charge is refused',
    { kmStart: odometer.optional(), kmEnd: odometer.optional(), expectedCharge: expectedTotal.optional() },
    ['price_changed'],
  ),
  refundPart: {
    ...bookingAction(
      'refund',
      'Refund part of a closed booking, VAT included',
      { amount: wholeNumber(1, 2_000_000_000) },
      ['key_reused'],
    ),
    idempotency: 'required',
  } as const,
  suspendUser: endpoint({
    method: 'post',
    path: '/admin/users/:id/suspend',
    access: 'fleet',
    summary: 'Suspend a renter, and cancel and refund their confirmed bookings',
    body: reasonForm,
    refusals: { 409: ['wrong_state', 'command_in_flight'] },
  }),
  reinstateUser: endpoint({
    method: 'post',
    path: '/admin/users/:id/reinstate',
    access: 'fleet',
    summary: 'Lift a suspension',
    body: reasonForm,
    refusals: { 409: ['wrong_state'] },
  }),
  ledgerCsv: endpoint({
    method: 'get',
    path: '/admin/ledger.csv',
    access: 'fleet',
    summary: 'Every movement of money from one Guyana date to another, both included',
    query: z.object({ from: calendarDate.optional(), to: calendarDate.optional() }),
    file: 'text/csv',
  }),
}
