import type { signUpForm } from '@rental/contract'
import type * as z from 'zod'
import { t } from '@/lang/i18n'
import { createAccount } from '@/queries/account'
import { startSession } from '@/queries/me'
import { editProfile } from '@/queries/profile'
import { messageOf } from '@/services/apiError'
import { editedValues } from '@/utils/editedValues'
import { toast } from '@/utils/toast'
import { detailsForm } from './details/adultBirthDate'

const sayNotSaved = (reason = '') => toast(t('account.signUp.correctionNotSaved', { reason }), 'danger')

/** The details can be corrected after the request that made the account, so it is brought in line with the form. */
export const signUpWithCorrections = async (sent: z.output<typeof signUpForm>, readForm: () => unknown) => {
  const session = await createAccount(sent)
  const { data: details, error } = detailsForm.safeParse(readForm())
  await startSession(session)
  if (!details) {
    return sayNotSaved(error.issues[0]?.message)
  }
  const corrections = editedValues(session.user, details, details)
  if (session.user.status === 'draft' && Object.keys(corrections).length > 0) {
    await editProfile(corrections).catch((refusal: unknown) => sayNotSaved(messageOf(refusal)))
  }
}
