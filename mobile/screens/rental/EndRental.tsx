import type { Booking } from '@rental/contract'
import { formatDistance, isBefore, outsideStationM, type Position } from '@rental/rules'
import { useState } from 'react'
import Button from '@/components/Button'
import Dialog from '@/components/Dialog'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOnline } from '@/hooks/useOnline'
import { useLocation } from '@/hooks/useLocation'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { queueEndRental } from '@/queries/work'
import { serverNow } from '@/services/serverTime'
import { locationBlocker } from './blockers'
import KeepDriving from './KeepDriving'
import { useWithUnsent } from './useNextStep'

/** The phone's own distance is checked here, so that it is refused at once with no signal too. */
const EndRental = ({ booking }: { booking: Booking }) => {
  const { station } = booking
  const navigation = useAppNavigation()
  const online = useOnline()
  const location = useLocation()
  const { actualEndAt } = useWithUnsent(booking)
  const [shown, setShown] = useState<'question' | 'distance'>()
  const checkOut = () => navigation.replace('CheckOut', { bookingId: booking.id })
  const end = useWrite((position: Position) => queueEndRental(booking, position), { onDone: checkOut })

  const noFix = locationBlocker(location)?.message
  const metres = location.position && !noFix ? outsideStationM(station, [location.position]) : null
  const tooFar = metres !== null && t('rental.end.tooFar', { distance: formatDistance(metres), station: station.name })

  if (actualEndAt && !end.busy) {
    return (
      <>
        <Button label={t('rental.next.checkOut')} onPress={checkOut} />
        <KeepDriving booking={booking} />
      </>
    )
  }
  return (
    <>
      <Notice tone="danger" message={shown === 'distance' && tooFar} />
      <Button
        variant="secondary"
        icon="flag"
        label={t('rental.end.button')}
        disabledReason={noFix}
        onPress={() => setShown(tooFar ? 'distance' : 'question')}
      />
      <Dialog
        visible={shown === 'question'}
        title={t('rental.end.title')}
        message={t('rental.end.message')}
        confirm={{
          label: t('rental.end.confirm'),
          busy: end.busy,
          disabledReason: noFix ?? tooFar,
          onPress: () => location.position && end.run(location.position),
        }}
        dismissLabel={t('rental.end.notYet')}
        onDismiss={() => setShown(undefined)}
      >
        {!booking.waived && isBefore(serverNow(), booking.endAt) && <Text color="soft">{t('rental.end.early')}</Text>}
        <Notice tone="warning" icon="cloud-off" message={!online && t('rental.end.offline')} />
      </Dialog>
    </>
  )
}

export default EndRental
