import { reasonForm, wholeNumber } from '@rental/contract'
import * as z from 'zod'
import { readWholeNumber } from '@/utils/typedNumber'

/** A reason, and an amount as people type it. */
export const amountForm = (most: number) =>
  reasonForm.extend({ amount: z.string().transform(readWholeNumber).pipe(wholeNumber(1, most)) })
