import { t } from '@/lang/i18n'
import ApproveDeposit from '@/screens/booking/ApproveDeposit'
import BookingDetail from '@/screens/booking/BookingDetail'
import Configure from '@/screens/booking/Configure'
import Extend from '@/screens/booking/Extend'
import Home from '@/screens/booking/Home'
import Pay from '@/screens/booking/Pay'
import PayBalance from '@/screens/booking/PayBalance'
import SavedCard from '@/screens/booking/SavedCard'
import Station from '@/screens/booking/Station'
import { browsingScreens } from './browsing'
import { WITH_RENTALS } from './userGroups'
import { screen, type ScreenEntry } from './screen'

export const bookingScreens: ScreenEntry[] = [
  ...browsingScreens({ Home, Station, Configure }),
  screen('Pay', Pay, ['approved'], { title: t('booking.pay.title') }),
  screen('BookingDetail', BookingDetail, WITH_RENTALS, { title: t('booking.detail.title') }),
  screen('Extend', Extend, WITH_RENTALS, { title: t('booking.extend.title') }),
  screen('ApproveDeposit', ApproveDeposit, WITH_RENTALS, { title: t('booking.approveDeposit.title') }),
  screen('PayBalance', PayBalance, WITH_RENTALS, { title: t('booking.balance.title') }),
  screen('SavedCard', SavedCard, WITH_RENTALS, { title: t('booking.savedCard.title') }),
]
