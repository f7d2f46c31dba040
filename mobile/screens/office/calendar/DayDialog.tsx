import { inGuyana, isBefore, millis, type Period } from '@rental/rules'
import { useState } from 'react'
import Dialog from '@/components/Dialog'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import BlockDialog from './BlockDialog'
import BlockRow from './BlockRow'
import { describePeriod, entriesWithin, type CalendarCar, type Entry } from './entries'

export const dayTitle = ({ plate }: CalendarCar, day: Period) =>
  t('office.calendar.day', { plate, day: inGuyana(day.startAt).format('ddd D MMM') })

interface DayDialogProps {
  car: CalendarCar
  day: Period
  now: Date
  onClose: () => void
}

/** One car's day: its bookings to open, its blocks to remove, and a new block. */
const DayDialog = ({ car, day, now, onClose }: DayDialogProps) => {
  const navigation = useAppNavigation()
  const [blocking, setBlocking] = useState(false)
  const entries = entriesWithin(car, day).sort((one, other) => millis(one.startAt) - millis(other.startAt))

  const open = ({ bookingId }: Entry) => {
    onClose()
    return bookingId ? navigation.navigate('BookingFile', { bookingId }) : navigation.navigate('Car', { carId: car.id })
  }

  if (blocking) {
    return <BlockDialog car={car} day={day} onClose={onClose} />
  }
  return (
    <Dialog
      title={dayTitle(car, day)}
      confirm={
        isBefore(now, day.endAt) ? { label: t('office.blocks.add'), onPress: () => setBlocking(true) } : undefined
      }
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    >
      {entries.length === 0 && <Text color="soft">{t('office.calendar.freeAllDay')}</Text>}
      {entries.map((entry) =>
        entry.block ? (
          <BlockRow key={entry.id} block={entry.block} />
        ) : (
          <Row
            key={entry.id}
            icon={entry.bookingId ? 'person' : 'build'}
            title={entry.bookingId ? `${entry.label} · ${t(`office.calendar.kinds.${entry.kind}`)}` : entry.label}
            detail={describePeriod(entry)}
            onPress={() => open(entry)}
          />
        ),
      )}
    </Dialog>
  )
}

export default DayDialog
