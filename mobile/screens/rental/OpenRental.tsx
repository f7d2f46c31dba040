import type { Booking } from '@rental/contract'
import { dueBackAt, formatInstant, SECOND_MS } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import BookingCard from '@/components/BookingCard'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { STEP_BUTTONS } from './stepButtons'
import StepWarnings from './StepWarnings'
import { stepWords } from './stepWords'
import { useNextStep } from './useNextStep'

const useOpenRental = (booking: Booking) => {
  const navigation = useAppNavigation()
  const step = useNextStep(booking, 5 * SECOND_MS)
  const active = booking.status === 'active'
  const screen = active ? STEP_BUTTONS[step.action].screen : 'BookingDetail'
  return {
    ...stepWords(booking, step),
    warnings: step.warnings,
    icon: active ? ('vpn-key' as const) : ('event-available' as const),
    open: () => navigation.navigate(screen, { bookingId: booking.id }),
  }
}

/** On Home. A booking that is not the `next` one shows only while something is wrong with it. */
export const OpenRentalRow = ({ booking, next }: { booking: Booking; next: boolean }) => {
  const { headline, stakes, warnings, icon, open } = useOpenRental(booking)
  const { car, station, status, startAt } = booking
  const detail = `${car.model} · ${station.name}\n${stakes ?? formatInstant(status === 'active' ? dueBackAt(booking) : startAt)}`
  return (
    (next || warnings.length > 0) && (
      <>
        <Row icon={icon} title={headline} detail={detail} onPress={open} />
        <StepWarnings booking={booking} warnings={warnings} />
      </>
    )
  )
}

/** In My rentals. */
export const OpenRentalCard = ({ booking }: { booking: Booking }) => {
  const { headline, stakes, warnings, icon, open } = useOpenRental(booking)
  return (
    <View style={styles.card}>
      <BookingCard booking={booking} onPress={open}>
        <Row icon={icon} title={headline} detail={stakes} />
      </BookingCard>
      <StepWarnings booking={booking} warnings={warnings} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: 5 },
})
