import { STAFF_ACTIONS, type BookingFile } from '@rental/contract'
import { canBecome } from '@rental/rules'
import { useState } from 'react'
import type { StaffAction } from '@/queries/staffActions'
import ActionsCard from '../shell/ActionsCard'
import StaffActionDialog from './StaffActionDialog'

const allowedActions = ({ status, renter, finalTotal, waived }: BookingFile): Record<StaffAction, boolean> => ({
  // Allowed for a closed booking too, as a renter may have left something in the car.
  lock: true,
  unlock: true,
  move: status === 'confirmed',
  cancel: canBecome(status, 'cancelled'),
  waive: status === 'active' && !waived,
  complete: canBecome(status, 'completed'),
  refund: Boolean(finalTotal),
  suspend: renter?.status === 'approved',
  reinstate: renter?.status === 'suspended',
})

interface StaffActionsProps {
  file: BookingFile
}

const StaffActions = ({ file }: StaffActionsProps) => {
  const [chosen, setChosen] = useState<StaffAction | null>(null)
  const actions = STAFF_ACTIONS.filter((action) => allowedActions(file)[action])

  return (
    <>
      <ActionsCard actions={actions} onChoose={setChosen} />
      {chosen && <StaffActionDialog action={chosen} file={file} onChoose={setChosen} />}
    </>
  )
}

export default StaffActions
