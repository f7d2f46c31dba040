import { t } from '@/lang/i18n'
import Help from '@/screens/help/Help'
import HelpReport from '@/screens/help/HelpReport'
import LeftSomething from '@/screens/help/LeftSomething'
import AnotherCar from '@/screens/rental/AnotherCar'
import CheckIn from '@/screens/rental/CheckIn'
import CheckOut from '@/screens/rental/CheckOut'
import ConditionReport from '@/screens/rental/ConditionReport'
import CorrectReport from '@/screens/rental/CorrectReport'
import Drive from '@/screens/rental/Drive'
import Unlock from '@/screens/rental/Unlock'
import { WITH_RENTALS } from './userGroups'
import { screen } from './screen'

export const rentalScreens = [
  screen('CheckIn', CheckIn, WITH_RENTALS, { title: t('rental.titles.checkIn') }),
  screen('Unlock', Unlock, WITH_RENTALS, { title: t('rental.titles.unlock') }),
  screen('Drive', Drive, WITH_RENTALS, { title: t('rental.titles.drive') }),
  screen('CheckOut', CheckOut, WITH_RENTALS, { title: t('rental.titles.checkOut') }),
  screen('ConditionReport', ConditionReport, WITH_RENTALS, { title: t('rental.titles.report') }),
  screen('CorrectReport', CorrectReport, WITH_RENTALS, { title: t('rental.titles.correct') }),
  screen('AnotherCar', AnotherCar, WITH_RENTALS, { title: t('rental.titles.anotherCar') }),
  screen('Help', Help, WITH_RENTALS, { title: t('help.title') }),
  screen('HelpReport', HelpReport, WITH_RENTALS, { title: t('help.title') }),
  screen('LeftSomething', LeftSomething, WITH_RENTALS, { title: t('help.kinds.left_item') }),
]
