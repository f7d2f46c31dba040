import type { Booking } from '@rental/contract'
import { formatMoney, formatTime, type NextAction, type StepWarning } from '@rental/rules'
import Notice from '@/components/Notice'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'
import { STEP_BUTTONS } from './stepButtons'
import { formatWhen } from './stepWords'

const REMEDIES: Partial<Record<StepWarning['code'], NextAction>> = {
  car_problem: 'choose_car',
  unlock_failed: 'choose_car',
  deposit_refused: 'approve_deposit',
  records_lost: 'show_pick_up',
}

const GOOD_NEWS: StepWarning['code'][] = ['car_replaced', 'waived', 'pick_up_moved', 'return_moved', 'time_lost']

interface StepWarningsProps {
  booking: Booking
  warnings: StepWarning[]
  /** The screen has a button for this, so no warning repeats it. */
  mainAction?: NextAction
}

const StepWarnings = ({ booking, warnings, mainAction }: StepWarningsProps) => {
  const navigation = useAppNavigation()
  const { id: bookingId, car, station, startAt } = booking

  return warnings.map((warning) => {
    const name = warning.code === 'car_problem' ? warning.problem : warning.code
    const fee = warning.code === 'overdue' ? formatMoney(warning.fee) : ''
    const time = 'to' in warning ? formatWhen(warning.to, serverNow()) : ''
    const values = { model: car.model, plate: car.plate, station: station.name, start: formatTime(startAt), fee, time }
    const remedy = REMEDIES[warning.code]
    const button = remedy && remedy !== mainAction ? STEP_BUTTONS[remedy] : undefined
    const wording = name === 'deposit_refused' && booking.status === 'active' ? 'renewal_refused' : name
    return (
      <Notice
        key={name}
        tone={GOOD_NEWS.includes(warning.code) ? 'info' : 'warning'}
        title={t(`rental.warning.${wording}.title`, values)}
        message={t(`rental.warning.${wording}.message`, values)}
        action={
          button && {
            label: t(`rental.next.${button.label}`),
            onPress: () => navigation.navigate(button.screen, { bookingId }),
          }
        }
      />
    )
  })
}

export default StepWarnings
