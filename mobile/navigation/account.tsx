import { t } from '@/lang/i18n'
import Documents from '@/screens/account/Documents'
import Pending from '@/screens/account/Pending'
import Rejected from '@/screens/account/Rejected'
import RenewLicense from '@/screens/account/RenewLicense'
import ReviewDetail from '@/screens/account/review/ReviewDetail'
import ReviewQueue from '@/screens/account/review/ReviewQueue'
import Undelivered from '@/screens/account/review/Undelivered'
import { STAFF } from './userGroups'
import { screen, type ScreenEntry } from './screen'

export const accountScreens: ScreenEntry[] = [
  screen('Documents', Documents, ['draft', 'rejected'], { title: t('account.documents.title') }),
  screen('Pending', Pending, ['pending'], { title: t('account.pending.title') }),
  screen('Rejected', Rejected, ['rejected'], { title: t('account.rejected.title') }),
  screen('RenewLicense', RenewLicense, ['approved'], { title: t('account.renewal.title') }),
  screen('ReviewQueue', ReviewQueue, STAFF, { title: t('account.review.queueTitle') }),
  screen('ReviewDetail', ReviewDetail, STAFF, { title: t('account.review.title') }),
  screen('Undelivered', Undelivered, STAFF, { title: t('account.review.undelivered.title') }),
]
