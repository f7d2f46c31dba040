import type { Booking } from '@rental/contract'
import { formatMoney, returnCharge } from '@rental/rules'
import { useState } from 'react'
import Button from '@/components/Button'
import Dialog from '@/components/Dialog'
import Notice from '@/components/Notice'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { takeBackEndRental } from '@/queries/work'
import { useWithUnsent } from './useNextStep'

/** Takes End rental back, which is possible until the check-out is confirmed. */
const KeepDriving = ({ booking, onDone }: { booking: Booking; onDone?: () => void }) => {
  const [asking, setAsking] = useState(false)
  const fee = returnCharge(booking, useNow(), 0).total
  if (useWithUnsent(booking).checkOutConfirmed) {
    return null
  }

  const takeBack = async () => {
    setAsking(false)
    await takeBackEndRental(booking)
    onDone?.()
  }

  return (
    <>
      <Button variant="link" icon="undo" label={t('rental.resume.button')} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title={t('rental.resume.title')}
        message={t('rental.resume.message')}
        confirm={{ label: t('rental.resume.confirm'), onPress: takeBack }}
        onDismiss={() => setAsking(false)}
      >
        <Notice tone="warning" message={fee > 0 && t('rental.resume.late', { fee: formatMoney(fee) })} />
      </Dialog>
    </>
  )
}

export default KeepDriving
