import { createTranslator } from '@rental/i18n'
import { languageTag } from '@/config/locale'
import { account } from './en/account'
import { booking } from './en/booking'
import { common } from './en/common'
import { help } from './en/help'
import { office } from './en/office'
import { rental } from './en/rental'
import { renter } from './en/renter'
import { unsent } from './en/unsent'
import { visitor } from './en/visitor'

export const t = createTranslator(
  { common, account, booking, rental, renter, office, visitor, unsent, help },
  languageTag,
)
