import { isOldEnough, isStaff, MIN_AGE, type CalendarDate } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { UserRow } from '../../models/users'
import { getAccount, type Account, type Profile } from '../../queries/users'
import { invalid } from '../../utils/refusal'
import type { Context } from '../dependencies'

export const awaitsReview = ({ status, renewing }: Pick<Profile, 'status' | 'renewing'>) =>
  status === 'pending' || (status === 'approved' && renewing)

export const toUser = (user: Profile) => ({
  id: user.id,
  email: user.email,
  emailConfirmed: user.emailConfirmed,
  firstName: user.firstName,
  lastName: user.lastName,
  phone: user.phone,
  birthDate: user.birthDate,
  role: user.role,
  status: user.status,
  rejectReason: user.rejectReason,
  submittedAt: user.submittedAt,
  reviewedAt: user.reviewedAt,
  createdAt: user.createdAt,
  reviewBy: awaitsReview(user) ? user.reviewBy : null,
  licenseExpiry: user.licenseExpiry,
})

export const toMe = (account: Account) => ({
  card: account.card,
  balanceDue: account.balanceDue,
  unpaidClaims: account.unpaidClaims,
  pendingEmail: account.pendingEmail,
  ...toUser(account),
})

export const getMe = async (context: Context, userId: string) => toMe(await getAccount(context, userId))

/** A suspended agent or fleet manager keeps the role, and loses what it allows. */
export const actsAsStaff = (user: Pick<UserRow, 'role' | 'status'>) => isStaff(user) && user.status !== 'suspended'

export const requireOldEnough = ({ clock }: Context, birthDate: CalendarDate) => {
  if (!isOldEnough(birthDate, clock.now())) {
    throw invalid({ birthDate: t('accounts.tooYoung', { age: MIN_AGE }) })
  }
}
