import type { AttentionItem } from '@rental/contract'
import type { Navigation } from '@/config/routes'

/** Opens where a line is dealt with. Null when there is no such screen, or none for an agent. */
export const attentionTarget = ({ place, bookingId }: AttentionItem, navigation: Navigation, isFleet: boolean) => {
  if (place === 'reviews' || place === 'undelivered') {
    return () => navigation.navigate(place === 'reviews' ? 'ReviewQueue' : 'Undelivered')
  }
  if (!isFleet) {
    return null
  }
  if (place === 'booking' && bookingId) {
    return () => navigation.navigate('BookingFile', { bookingId })
  }
  if (place === 'cars' || place === 'holidays') {
    return () => navigation.navigate('AdminList', { resource: place })
  }
  return null
}
