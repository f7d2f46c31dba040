import { t } from '@/lang/i18n'
import AdminForm from '@/screens/office/admin/AdminForm'
import AdminList from '@/screens/office/admin/AdminList'
import BookingFile from '@/screens/office/bookings/BookingFile'
import StaffBookings from '@/screens/office/bookings/StaffBookings'
import Ledger from '@/screens/office/Ledger'
import OfficeHome from '@/screens/office/OfficeHome'
import { STAFF } from './userGroups'
import { screen } from './screen'

export const officeScreens = [
  screen('OfficeHome', OfficeHome, STAFF, { title: t('office.title') }),
  screen('AdminList', AdminList, ['fleet'], { title: t('office.admin') }),
  screen('AdminForm', AdminForm, ['fleet'], { title: t('office.admin') }),
  screen('StaffBookings', StaffBookings, ['fleet'], { title: t('office.bookings.title') }),
  screen('BookingFile', BookingFile, ['fleet'], { title: t('office.file.title') }),
  screen('Ledger', Ledger, ['fleet'], { title: t('office.ledger.title') }),
]
