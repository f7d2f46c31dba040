import { t } from '@/lang/i18n'
import MyRentals from '@/screens/renter/MyRentals'
import Profile from '@/screens/renter/Profile'
import Receipt from '@/screens/renter/Receipt'
import { SIGNED_IN, WITH_RENTALS } from './userGroups'
import { screen } from './screen'

export const renterScreens = [
  screen('MyRentals', MyRentals, WITH_RENTALS, { title: t('common.tabs.MyRentals') }),
  screen('Profile', Profile, SIGNED_IN, { title: t('common.tabs.Profile') }),
  screen('Receipt', Receipt, WITH_RENTALS, { title: t('renter.receipt.title') }),
]
