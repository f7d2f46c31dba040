import { reasonForm, type CarFile, type LockCommand } from '@rental/contract'
import type { LockAction } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { commandCar } from '@/queries/fleet'
import { REASON } from '../shell/reasonField'

interface ReasonDialogProps {
  car: CarFile
  action: LockAction
  onSent: (command: LockCommand) => void
  onClose: () => void
}

const ReasonDialog = ({ car, action, onSent, onClose }: ReasonDialogProps) => {
  const { control, submit, busy, refusal } = useValidatedForm(reasonForm, { reason: '' })
  const send = submit(({ reason }) => commandCar(car, action, reason), onSent)
  return (
    <Dialog
      title={t(`office.car.command.${action}`, { plate: car.plate })}
      message={t(`office.car.command.${car.activeBookingId ? 'rented' : 'idle'}.${action}`)}
      confirm={{ label: t(`office.actions.${action}.label`), busy, onPress: send }}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    >
      <FormField control={control} {...REASON} multiline={false} onSubmitEditing={send} />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

const Progress = ({ action, state }: LockCommand) =>
  state === 'acked' ? (
    <Notice tone="success" message={t(`office.car.command.acked.${action}`)} />
  ) : (
    <Notice tone={state === 'failed' ? 'danger' : 'info'} message={t(`office.car.command.${state}`)} />
  )

/** Both buttons are always there, as nothing reports how the doors really are. The likelier one stands out. */
const CarDoors = ({ car }: { car: CarFile }) => {
  const [chosen, setChosen] = useState<LockAction>()
  const [sent, setSent] = useState<LockCommand>()
  const offline = useOfflineReason()
  const command = sent && (car.commands.find(({ id }) => id === sent.id) ?? sent)
  const outdated = command?.state === 'acked' && car.locked !== (command.action === 'lock')

  const button = (action: LockAction, likelier: boolean) => (
    <View style={styles.half}>
      <Button
        variant={likelier ? 'primary' : 'secondary'}
        icon={action === 'lock' ? 'lock' : 'lock-open'}
        label={t(`office.actions.${action}.label`)}
        disabled={Boolean(offline)}
        onPress={() => setChosen(action)}
      />
    </View>
  )

  return (
    <>
      {command && !outdated && <Progress {...command} />}
      <Notice message={offline} />
      <View style={styles.pair}>
        {button('unlock', car.locked)}
        {button('lock', !car.locked)}
      </View>
      {chosen && (
        <ReasonDialog
          car={car}
          action={chosen}
          onSent={(answer) => {
            setSent(answer)
            setChosen(undefined)
          }}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  half: { flexGrow: 1, flexBasis: 135 },
})

export default CarDoors
