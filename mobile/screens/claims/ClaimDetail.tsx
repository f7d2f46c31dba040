import type { Claim } from '@rental/contract'
import { formatInstant, mayPayClaim, stateAfter } from '@rental/rules'
import { useState } from 'react'
import BookingCard from '@/components/BookingCard'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import { refreshClaims } from '@/queries/claims'
import { subjectOf } from '@/queries/payments'
import { useConditionReport } from '@/queries/rentals'
import PaymentNotices from '../booking/payment/PaymentNotices'
import CallSupport from '../common/CallSupport'
import PhotoComparison from '../common/PhotoComparison'
import { ClaimHeading, ClaimHistory, ClaimPhotos } from './ClaimParts'
import { claimScreen } from './claimScreen'
import DisputeDialog from './DisputeDialog'

const whatFollows = ({ kind, state, answerBy }: Claim) =>
  t(`renter.claims.follows.${kind === 'damage' && state === 'open' ? 'openDamage' : state}`, {
    time: formatInstant(answerBy),
  })

const OwnPhotos = ({ claim: { bookingId, kind } }: { claim: Claim }) => {
  const navigation = useAppNavigation()
  const condition = useConditionReport(bookingId)
  return (
    <>
      <Divider />
      <Text variant="label">{t('renter.claims.ownPhotos')}</Text>
      {condition.data ? (
        <PhotoComparison condition={condition.data} firstShot={kind === 'fuel' ? 'dashboard' : undefined} />
      ) : (
        <QueryState query={condition} />
      )}
      <Row
        icon="fact-check"
        title={t('booking.detail.condition')}
        onPress={() => navigation.navigate('ConditionReport', { bookingId })}
      />
    </>
  )
}

const ClaimDetail = ({ claim }: { claim: Claim }) => {
  const { id, bookingId } = claim
  const navigation = useAppNavigation()
  const offlineReason = useOfflineReason()
  const booking = useBooking(bookingId).data
  const [dispute, setDispute] = useState({ shown: false, typed: '' })

  const footer = mayPayClaim(claim) && (
    <>
      <Button
        variant={claim.state === 'disputed' ? 'secondary' : undefined}
        label={t('renter.claims.pay.title')}
        disabledReason={offlineReason}
        onPress={() => navigation.navigate('PayClaim', { bookingId, claimId: id })}
      />
      {stateAfter(claim, 'disputed') && (
        <Button
          small
          variant="secondary"
          label={t('renter.claims.dispute.title')}
          disabled={Boolean(offlineReason)}
          onPress={() => setDispute({ ...dispute, shown: true })}
        />
      )}
    </>
  )

  return (
    <Screen footer={footer} onRefresh={refreshClaims}>
      <PaymentNotices only={({ subject }) => subject === subjectOf.claim(id)} />
      <Card>
        <ClaimHeading claim={claim} />
        <Text color="soft">{whatFollows(claim)}</Text>
      </Card>
      <Card title={t('renter.claims.evidence')}>
        <ClaimHistory claim={claim} />
        <ClaimPhotos claim={claim} />
        {claim.kind !== 'fine' && booking?.checkedInAt && <OwnPhotos claim={claim} />}
      </Card>
      {booking && (
        <BookingCard booking={booking} onPress={() => navigation.navigate('Receipt', { bookingId }, { pop: true })} />
      )}
      <CallSupport variant="link" />
      {dispute.shown && (
        <DisputeDialog claim={claim} typed={dispute.typed} onClose={(typed) => setDispute({ shown: false, typed })} />
      )}
    </Screen>
  )
}

export default claimScreen(ClaimDetail)
