import type { Booking } from '@rental/contract'
import {
  DAY_MS,
  dueBackAt,
  formatMoney,
  formatNumber,
  formatTime,
  mileage,
  msBetween,
  rateWithVat,
} from '@rental/rules'
import moment from 'moment'
import { StyleSheet } from 'react-native'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import KeyValue from '@/components/KeyValue'
import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'
import { deadlineWords, formatWhen } from './stepWords'
import { useNextStep, useWithUnsent } from './useNextStep'

const formatClock = (ms: number) => {
  const clock = moment.utc(ms).format('H:mm:ss')
  return ms < DAY_MS ? clock : t('rental.drive.days', { days: Math.floor(ms / DAY_MS), clock })
}

const Timer = ({ booking }: { booking: Booking }) => {
  const { startAt, actualEndAt, endUnsent } = useWithUnsent(booking)
  const { deadline, now } = useNextStep(booking)
  const at = actualEndAt ?? now
  const dueAt = dueBackAt(booking)
  const leftMs = msBetween(at, dueAt)
  // Unlike `isLate`, this stays true after a late return, when the clock has stopped.
  const late = leftMs < 0
  const words = deadline && deadlineWords(deadline, now)
  return (
    <>
      <Text variant="label" color={late ? 'error' : 'soft'}>
        {t(late ? 'rental.drive.late' : 'rental.drive.timeLeft')}
      </Text>
      <Text role="timer" color={late ? 'error' : 'text'} maxFontSizeMultiplier={1.2} style={styles.clock}>
        {formatClock(Math.abs(leftMs))}
      </Text>
      <ProgressBar label={t('rental.drive.timeUsed')} share={msBetween(startAt, at) / msBetween(startAt, dueAt)} />
      <Text variant="small" color="soft">
        {words
          ? `${words.due}. ${words.cost}`
          : t(endUnsent ? 'rental.drive.stopsIf' : 'rental.drive.stopped', { time: formatTime(at) })}
      </Text>
      <Divider />
    </>
  )
}

const TripProgress = ({ booking }: { booking: Booking }) => {
  const { kmStart, kmAllowed, carState, terms } = booking
  const now = serverNow()
  const { carStart, carEnd, carLast } = mileage(booking, carState, now).odometers
  const used = carStart === null || carLast === null ? null : Math.max(0, carLast - carStart)
  const staleSince = used !== null && carEnd === null && carState?.odometerAt
  const allowed = formatNumber(kmAllowed)

  return (
    <Card>
      {!booking.waived && <Timer booking={booking} />}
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
      {staleSince && (
        <Text variant="small" color="soft">
          {t('rental.drive.asOf', { time: formatWhen(staleSince, now) })}
        </Text>
      )}
      {!booking.waived && (
        <Text variant="small" color="soft">
          {t('rental.drive.extraRate', { rate: formatMoney(rateWithVat(terms.rates.extraKmRate)) })}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  clock: { marginTop: -10, fontSize: 36, lineHeight: 44, fontWeight: '700', fontVariant: ['tabular-nums'] },
})

export default TripProgress
