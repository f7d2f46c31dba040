import type { Booking } from '@rental/contract'
import {
  addMs,
  DAY_MS,
  formatInstant,
  formatMoney,
  formatNumber,
  HOUR_MS,
  isBefore,
  licenseCovers,
  MINUTE_MS,
  msBetween,
  priceRental,
} from '@rental/rules'
import { useState } from 'react'
import Card from '@/components/Card'
import Choices from '@/components/Choices'
import DateTimeField from '@/components/DateTimeField'
import EmptyState from '@/components/EmptyState'
import KeyValue from '@/components/KeyValue'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import { payForExtension, subjectOf, useExtensionLimit } from '@/queries/payments'
import { formatDuration } from '@/utils/duration'
import { toast } from '@/utils/toast'
import Breakdown from './Breakdown'
import PaymentNotices from './payment/PaymentNotices'
import PaymentScreen from './payment/PaymentScreen'
import RenewalInReview from './RenewalInReview'
import { useShowBooking } from './useShowBooking'

const STEPS_MS = [HOUR_MS, 3 * HOUR_MS, DAY_MS]

/** Shown when the old licence is what keeps the rental from going past `endAt`. */
const LicenseLimit = ({ endAt }: { endAt: string }) => {
  const { licenseExpiry, reviewBy } = useMe()
  return licenseExpiry && reviewBy && !licenseCovers(licenseExpiry, addMs(endAt, MINUTE_MS)) ? (
    <RenewalInReview expiry={licenseExpiry} reviewBy={reviewBy} />
  ) : null
}

interface ExtensionProps {
  booking: Booking
  latestEndAt: string
  wantedEndAt: string | undefined
}

const Extension = ({ booking, latestEndAt, wantedEndAt }: ExtensionProps) => {
  const showBooking = useShowBooking()
  const roomMs = msBetween(booking.endAt, latestEndAt)
  // Holds the new end and not a length, so that repeating a request that went through cannot extend twice.
  const [endAt, setEndAt] = useState(() => wantedEndAt ?? addMs(booking.endAt, Math.min(HOUR_MS, roomMs)).toISOString())
  const possible = isBefore(booking.endAt, endAt) && !isBefore(latestEndAt, endAt)
  const times = { startAt: booking.startAt, endAt }
  const { total, kmAllowed } = priceRental(booking.terms, times)
  const toPay = possible ? total - booking.quotedTotal : 0

  const quickEnds = [
    ...STEPS_MS.filter((ms) => ms < roomMs).map((ms) => ({
      value: addMs(booking.endAt, ms).toISOString(),
      label: t('booking.extend.more', { duration: formatDuration(ms) }),
    })),
    { value: latestEndAt, label: t('booking.extend.asLateAsPossible') },
  ]
  const range = { from: formatInstant(booking.endAt), to: formatInstant(latestEndAt) }

  const summary = (
    <>
      <LicenseLimit endAt={latestEndAt} />
      <Card>
        <KeyValue label={t('booking.extend.dueBack')} value={range.from} />
        <KeyValue label={t('booking.extend.latest')} value={range.to} />
        <Choices label={t('booking.station.quick')} options={quickEnds} value={endAt} onChange={setEndAt} />
        <DateTimeField
          label={t('booking.extend.newEnd')}
          value={endAt}
          min={booking.endAt}
          max={latestEndAt}
          error={possible ? undefined : t('booking.extend.outOfRange', range)}
          onChange={(end) => setEndAt(end.toISOString())}
        />
        {possible && (
          <KeyValue label={t('booking.extend.km')} value={t('common.km', { km: formatNumber(kmAllowed) })} />
        )}
      </Card>
      {possible && (
        <Card title={t('booking.price.title')}>
          <Breakdown terms={booking.terms} times={times} totalLabel={t('booking.extend.newTotal')} />
          <KeyValue label={t('booking.extend.alreadyPaid')} value={formatMoney(-booking.quotedTotal)} />
          <KeyValue strong label={t('booking.extend.toPay')} value={formatMoney(toPay)} />
        </Card>
      )}
    </>
  )

  // Going back would lead to the second booking that this extension stands in for.
  const leaveOrder = (bookingId: string) => {
    toast(t('booking.payment.paid.extension'))
    showBooking({ bookingId })
  }

  const noChargeLabel = t(possible ? 'booking.extend.confirmFree' : 'booking.extend.title')
  const label = toPay > 0 ? t('booking.extend.confirm', { amount: formatMoney(toPay) }) : noChargeLabel
  return (
    <PaymentScreen
      subject={subjectOf.extension(booking.id)}
      laterUse={{ endAt }}
      label={label}
      disabled={!possible}
      summary={summary}
      onPaid={wantedEndAt ? leaveOrder : undefined}
      pay={(card) => payForExtension(booking, endAt, total, card)}
    />
  )
}

const Extend = ({ route }: ScreenProps<'Extend'>) => {
  const { bookingId } = route.params
  const booking = useBooking(bookingId)
  const limit = useExtensionLimit(bookingId, useMe().licenseExpiry)
  if (!booking.data || !limit.data) {
    return (
      <Screen>
        <QueryState query={[booking, limit]} />
      </Screen>
    )
  }
  return limit.data.latestEndAt ? (
    <Extension booking={booking.data} latestEndAt={limit.data.latestEndAt} wantedEndAt={route.params.endAt} />
  ) : (
    <Screen>
      <PaymentNotices only={({ subject }) => subject === subjectOf.extension(bookingId)} />
      <LicenseLimit endAt={booking.data.endAt} />
      <EmptyState
        icon="event-busy"
        title={t('booking.extend.closedTitle')}
        message={t('booking.extend.closedAdvice', { time: formatInstant(booking.data.endAt) })}
      />
    </Screen>
  )
}

export default Extend
