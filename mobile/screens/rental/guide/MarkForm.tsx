import { damage as damageSchema } from '@rental/contract'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Choices from '@/components/Choices'
import TextField from '@/components/TextField'
import { t } from '@/lang/i18n'
import type { Mark } from '@/services/work'
import CloseUp from './CloseUp'

const KINDS = (['scratch', 'dent', 'chip', 'crack'] as const)
  .map((kind) => t(`rental.damage.kinds.${kind}`))
  .map((label) => ({ label, value: label }))

interface MarkFormProps {
  draftName: string
  damage: Mark
  onChange: (changes: Partial<Mark>) => void
  onMove: () => void
  onRemove: () => void
  onClose: () => void
}

/** Each change is kept as it is made, so there is nothing to cancel. */
const MarkForm = ({ draftName, damage, onChange, onMove, onRemove, onClose }: MarkFormProps) => {
  const onNote = (note: string) => onChange({ note })
  const kind = KINDS.find(({ value }) => damage.note.startsWith(value))?.value
  const chooseKind = (chosen: string) =>
    onNote(kind ? chosen + damage.note.slice(kind.length) : `${chosen} ${damage.note}`.trim())

  return (
    <>
      <Choices label={t('rental.damage.kind')} options={KINDS} value={kind} onChange={chooseKind} />
      <TextField
        label={t('rental.damage.note')}
        value={damage.note}
        maxLength={damageSchema.shape.note.maxLength ?? undefined}
        returnKeyType="done"
        onChangeText={onNote}
        onSubmitEditing={onClose}
      />
      <CloseUp draftName={draftName} slot={damage.photoSlot} onChange={(photoSlot) => onChange({ photoSlot })} />
      <View style={styles.actions}>
        <Button
          small
          variant="secondary"
          icon="open-with"
          label={t('rental.damage.move')}
          onPress={onMove}
          style={styles.action}
        />
        <Button
          small
          variant="danger"
          icon="delete-outline"
          label={t('rental.damage.remove')}
          onPress={onRemove}
          style={styles.action}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1 },
})

export default MarkForm
