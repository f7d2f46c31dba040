import type { AttentionItem } from '@rental/contract'
import type { Navigation } from '@/config/routes'

/** Opens where a line is dealt with. Null when there is no such screen, or none for an agent. */
export const attentionTarget = (
  { place, carId, bookingId, userId }: AttentionItem,
  navigation: Navigation,
  isFleet: boolean,
) => {
  if (place === 'reviews' || place === 'undelivered') {
    return () => navigation.navigate(place === 'reviews' ? 'ReviewQueue' : 'Undelivered')
  }
  if (!isFleet) {
    return null
  }
  if (place === 'booking' && bookingId) {
    return () => navigation.navigate('BookingFile', { bookingId })
  }
  if (place === 'account' && userId) {
    return () => navigation.navigate('Person', { userId })
  }
  if (place === 'cars') {
    return () => (carId ? navigation.navigate('Car', { carId }) : navigation.navigate('Fleet'))
  }
  if (place === 'holidays') {
    return () => navigation.navigate('AdminList', { resource: place })
  }
  return null
}
