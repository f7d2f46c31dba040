import { STAFF_ACTIONS, type BookingFile } from '@rental/contract'
import { canBecome } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Chip from '@/components/Chip'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import type { StaffAction } from '@/queries/staffActions'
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
  const online = useOnline()
  const actions = STAFF_ACTIONS.filter((action) => allowedActions(file)[action])

  return (
    <Card title={t('office.actions.title')}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Chip
            key={action}
            label={t(`office.actions.${action}.label`)}
            disabled={!online}
            onPress={() => setChosen(action)}
          />
        ))}
      </View>
      {!online && (
        <Text variant="small" color="soft">
          {t('common.needsConnection')}
        </Text>
      )}
      {chosen && <StaffActionDialog action={chosen} file={file} onChoose={setChosen} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
})

export default StaffActions
