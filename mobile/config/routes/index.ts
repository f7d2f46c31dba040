import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'
import type { AccountRoutes } from './account'
import type { BookingRoutes } from './booking'
import type { OfficeRoutes } from './office'
import type { RentalRoutes } from './rental'
import type { RenterRoutes } from './renter'

export type Routes = AccountRoutes & BookingRoutes & RentalRoutes & RenterRoutes & OfficeRoutes
export type RouteName = keyof Routes
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>
export type Navigation = NativeStackNavigationProp<Routes>
