import { t } from '@/lang/i18n'
import AdminForm from '@/screens/office/admin/AdminForm'
import AdminList from '@/screens/office/admin/AdminList'
import BookingFile from '@/screens/office/bookings/BookingFile'
import StaffBookings from '@/screens/office/bookings/StaffBookings'
import Claims from '@/screens/office/claims/Claims'
import InspectReturn from '@/screens/office/claims/InspectReturn'
import NewClaim from '@/screens/office/claims/NewClaim'
import Returns from '@/screens/office/claims/Returns'
import Calendar from '@/screens/office/calendar/Calendar'
import Car from '@/screens/office/fleet/Car'
import Fleet from '@/screens/office/fleet/Fleet'
import FleetSheet from '@/screens/office/fleet/FleetSheet'
import Ledger from '@/screens/office/Ledger'
import MonthEnd from '@/screens/office/monthEnd/MonthEnd'
import OfficeHome from '@/screens/office/OfficeHome'
import AddStaff from '@/screens/office/people/AddStaff'
import People from '@/screens/office/people/People'
import Person from '@/screens/office/people/Person'
import ReviewDetail from '@/screens/office/reviews/ReviewDetail'
import ReviewQueue from '@/screens/office/reviews/ReviewQueue'
import Undelivered from '@/screens/office/reviews/Undelivered'
import { STAFF } from './userGroups'
import { screen } from './screen'

export const officeScreens = [
  screen('OfficeHome', OfficeHome, STAFF, { title: t('office.today.title') }),
  screen('ReviewQueue', ReviewQueue, STAFF, { title: t('office.review.queueTitle') }),
  screen('ReviewDetail', ReviewDetail, STAFF, { title: t('office.review.title') }),
  screen('Undelivered', Undelivered, STAFF, { title: t('office.review.undelivered.title') }),
  screen('People', People, ['fleet'], { title: t('office.people.title') }),
  screen('Person', Person, ['fleet'], { title: t('office.people.one') }),
  screen('AddStaff', AddStaff, ['fleet'], { title: t('office.actions.addStaff.label') }),
  screen('Fleet', Fleet, ['fleet'], { title: t('office.fleet.title') }),
  screen('Car', Car, ['fleet'], { title: t('office.car.title') }),
  screen('FleetSheet', FleetSheet, ['fleet'], { title: t('office.sheet.title') }),
  screen('Calendar', Calendar, ['fleet'], { title: t('office.calendar.title') }),
  screen('AdminList', AdminList, ['fleet'], { title: t('office.admin') }),
  screen('AdminForm', AdminForm, ['fleet'], { title: t('office.admin') }),
  screen('StaffBookings', StaffBookings, ['fleet'], { title: t('office.bookings.title') }),
  screen('BookingFile', BookingFile, ['fleet'], { title: t('office.file.title') }),
  screen('Returns', Returns, ['fleet'], { title: t('office.claims.returns.title') }),
  screen('InspectReturn', InspectReturn, ['fleet'], { title: t('office.claims.inspect.title') }),
  screen('Claims', Claims, ['fleet'], { title: t('renter.claims.listTitle') }),
  screen('NewClaim', NewClaim, ['fleet'], { title: t('office.claims.open.title') }),
  screen('MonthEnd', MonthEnd, ['fleet'], { title: t('office.monthEnd.title') }),
  screen('Ledger', Ledger, ['fleet'], { title: t('office.ledger.title') }),
]
