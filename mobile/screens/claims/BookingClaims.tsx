import type { Booking } from '@rental/contract'
import { isOpen } from '@rental/rules'
import Card from '@/components/Card'
import { t } from '@/lang/i18n'
import { useClaims } from '@/queries/claims'
import ClaimRow from './ClaimRow'

const Claims = ({ bookingId }: { bookingId: string }) => {
  const { data: claims = [] } = useClaims(bookingId)
  return claims.length === 0 ? null : (
    <Card title={t('renter.claims.listTitle')}>
      {claims.map((claim) => (
        <ClaimRow key={claim.id} claim={claim} />
      ))}
    </Card>
  )
}

/** Asks only about a booking that can have any. */
const BookingClaims = ({ booking }: { booking: Booking }) =>
  booking.unlockedAt && !isOpen(booking.status) ? <Claims bookingId={booking.id} /> : null

export default BookingClaims
