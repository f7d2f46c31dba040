import { t } from '@/lang/i18n'
import ChangePassword from '@/screens/account/ChangePassword'
import EditDetails from '@/screens/account/details/EditDetails'
import Documents from '@/screens/account/Documents'
import ChangeEmail from '@/screens/account/email/ChangeEmail'
import ConfirmEmail from '@/screens/account/email/ConfirmEmail'
import Pending from '@/screens/account/Pending'
import Rejected from '@/screens/account/Rejected'
import RenewLicense from '@/screens/account/RenewLicense'
import { SIGNED_IN } from './userGroups'
import { screen, type ScreenEntry } from './screen'

export const accountScreens: ScreenEntry[] = [
  screen('Documents', Documents, ['draft', 'rejected'], { title: t('account.documents.title') }),
  screen('Pending', Pending, ['pending'], { title: t('account.pending.title') }),
  screen('Rejected', Rejected, ['rejected'], { title: t('account.rejected.title') }),
  screen('RenewLicense', RenewLicense, ['approved'], { title: t('account.renewal.title') }),
  screen('EditDetails', EditDetails, ['pending', 'rejected'], { title: t('account.details.title') }),
  screen('ConfirmEmail', ConfirmEmail, SIGNED_IN, { title: t('account.email.title') }),
  screen('ChangeEmail', ChangeEmail, SIGNED_IN, { title: t('account.email.changeTitle') }),
  screen('ChangePassword', ChangePassword, SIGNED_IN, { title: t('account.password.title') }),
]
