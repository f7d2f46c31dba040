import { createTranslator } from '@rental/i18n'
import { languageTag } from '@/config/locale'
import { account } from './en/account'
import { booking } from './en/booking'
import { common } from './en/common'
import { help } from './en/help'
import type { office } from './en/office'
import { rental } from './en/rental'
import { renter } from './en/renter'
import { unsent } from './en/unsent'
import { visitor } from './en/visitor'

const texts = { common, account, booking, rental, renter, visitor, unsent, help }

// The office's texts come with its script, so that renters do not download them.
export const t = createTranslator<typeof texts, { office: typeof office }>(texts, languageTag)
