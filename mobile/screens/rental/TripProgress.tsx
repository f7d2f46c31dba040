import type { Booking } from '@rental/contract'
import {
  DAY_MS,
  formatInstant,
  formatMoney,
  formatNumber,
  formatTime,
  isOverdue,
  msBetween,
  returnCharge,
  rateWithVat,
} from '@rental/rules'
import moment from 'moment'
import { StyleSheet } from 'react-native'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import KeyValue from '@/components/KeyValue'
import ProgressBar from '@/components/ProgressBar'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'

const formatClock = (ms: number) => {
  const clock = moment.utc(ms).format('H:mm:ss')
  return ms < DAY_MS ? clock : t('rental.drive.days', { days: Math.floor(ms / DAY_MS), clock })
}

const Timer = ({ booking }: { booking: Booking }) => {
  const { startAt, endAt, actualEndAt } = booking
  const now = useNow()
  const at = actualEndAt ?? now
  const leftMs = msBetween(at, endAt)
  // Unlike `isOverdue`, this stays true after a late return, when the clock has stopped.
  const late = leftMs < 0
  const lateFee = formatMoney(returnCharge(booking, now, 0).total)
  return (
    <>
      <Text variant="label" color={late ? 'error' : 'soft'}>
        {t(late ? 'rental.drive.late' : 'rental.drive.timeLeft')}
      </Text>
      <Text role="timer" color={late ? 'error' : 'text'} maxFontSizeMultiplier={1.2} style={styles.clock}>
        {formatClock(Math.abs(leftMs))}
      </Text>
      <ProgressBar label={t('rental.drive.timeUsed')} share={msBetween(startAt, at) / msBetween(startAt, endAt)} />
      <Text variant="small" color="soft">
        {actualEndAt
          ? t('rental.drive.stopped', { time: formatTime(actualEndAt) })
          : t('rental.drive.returnBy', { time: formatInstant(endAt) })}
      </Text>
      <Notice tone="warning" message={isOverdue(booking, now) && t('rental.drive.lateFee', { fee: lateFee })} />
    </>
  )
}

const TripProgress = ({ booking }: { booking: Booking }) => {
  const { kmStart, kmAllowed, carState, terms } = booking
  const odometer = carState?.odometer ?? null
  const used = odometer === null || kmStart === null ? null : Math.max(0, odometer - kmStart)
  const allowed = formatNumber(kmAllowed)

  return (
    <Card>
      <Timer booking={booking} />
      <Divider />
      <KeyValue
        label={t('rental.drive.distance')}
        value={
          used === null
            ? t('rental.drive.allowed', { allowed })
            : t('rental.drive.used', { used: formatNumber(used), allowed })
        }
      />
      {used === null ? (
        <Text variant="small" color="soft">
          {t('rental.drive.unreported', { start: formatNumber(kmStart ?? 0) })}
        </Text>
      ) : (
        <ProgressBar label={t('rental.drive.distance')} share={used / Math.max(1, kmAllowed)} />
      )}
      <Text variant="small" color="soft">
        {t('rental.drive.extraRate', { rate: formatMoney(rateWithVat(terms.rates.extraKmRate)) })}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  clock: { marginTop: -10, fontSize: 36, lineHeight: 44, fontWeight: '700', fontVariant: ['tabular-nums'] },
})

export default TripProgress
