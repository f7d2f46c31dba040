import { api, reasonForm, staffOdometerMessage, wholeNumber, type BookingFile } from '@rental/contract'
import { staffCompletion } from '@rental/rules'
import * as z from 'zod'
import type { StaffAction, StaffActionInput } from '@/queries/staffActions'
import { readWholeNumber } from '@/utils/typedNumber'
import type { FormValues } from '../admin/fields'

export const EMPTY_ACTION_FORM = { reason: '', carId: '', kmStart: '', kmEnd: '', amount: '' }

const optionalNumber = (typed = '') => (typed.trim() ? readWholeNumber(typed) : undefined)

const readForm = ({ reason, carId, kmStart, kmEnd, amount }: Partial<FormValues>): unknown => ({
  reason,
  carId: carId || undefined,
  kmStart: optionalNumber(kmStart),
  kmEnd: optionalNumber(kmEnd),
  amount: readWholeNumber(amount ?? ''),
})

const figures = api.staffComplete.body.pick({ kmStart: true, kmEnd: true })

/** Undefined while either is not a number. */
export const readFigures = (values: Partial<FormValues>) => figures.safeParse(readForm(values)).data

/** Sends the charge that the dialog shows, so that no other is taken. */
const completion = (file: BookingFile, now: Date) =>
  api.staffComplete.body.transform((typed, context) => {
    const bill = staffCompletion(file, file.carState, typed, now)
    if (bill.problem) {
      context.addIssue({ code: 'custom', path: ['kmEnd'], message: staffOdometerMessage(bill) })
      return z.NEVER
    }
    return { ...typed, expectedCharge: bill.charge.total }
  })

export const actionForm = (action: StaffAction, file: BookingFile, now: Date) => {
  const schemas: Partial<Record<StaffAction, z.ZodType<StaffActionInput>>> = {
    move: api.moveBooking.body,
    complete: completion(file, now),
    refund: reasonForm.extend({ amount: wholeNumber(1, file.finalTotal ?? 1) }),
  }
  return z
    .custom<FormValues>()
    .transform(readForm)
    .pipe<z.ZodType<StaffActionInput>>(schemas[action] ?? reasonForm)
}
