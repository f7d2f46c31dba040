import { calendarDate, profileForm } from '@rental/contract'
import { isOldEnough, MIN_AGE } from '@rental/rules'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'

export const adultBirthDate = calendarDate.refine(
  (date) => isOldEnough(date, serverNow()),
  t('account.fields.tooYoung', { age: MIN_AGE }),
)

export const detailsForm = profileForm.extend({ birthDate: adultBirthDate })
