import { t } from '@/lang/i18n'
import ClaimDetail from '@/screens/claims/ClaimDetail'
import PayClaim from '@/screens/claims/PayClaim'
import Company from '@/screens/renter/Company'
import MyRentals from '@/screens/renter/MyRentals'
import Profile from '@/screens/renter/Profile'
import Receipt from '@/screens/renter/Receipt'
import { SIGNED_IN, WITH_RENTALS } from './userGroups'
import { screen } from './screen'

export const renterScreens = [
  screen('MyRentals', MyRentals, WITH_RENTALS, { title: t('common.tabs.MyRentals') }),
  screen('Profile', Profile, SIGNED_IN, { title: t('common.tabs.Profile') }),
  screen('Claim', ClaimDetail, WITH_RENTALS, { title: t('renter.claims.title') }),
  screen('PayClaim', PayClaim, WITH_RENTALS, { title: t('renter.claims.pay.title') }),
  screen('Company', Company, WITH_RENTALS, { title: t('renter.company.title') }),
  screen('Receipt', Receipt, WITH_RENTALS, { title: t('renter.receipt.title') }),
]
