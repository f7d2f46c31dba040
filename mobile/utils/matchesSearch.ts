import { withoutInvisibles } from '@rental/contract'
import { barePlate } from '@rental/rules'

/** True when every typed word is in the text. All text is compared as plates are, so `pad4172` finds `PAD 4172`. */
export const matchesSearch = (text: string, typed: string) =>
  withoutInvisibles(typed)
    .split(/\s+/)
    .every((word) => barePlate(withoutInvisibles(text)).includes(barePlate(word)))
