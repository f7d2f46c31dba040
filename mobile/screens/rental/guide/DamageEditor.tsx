import { inspection, type Damage } from '@rental/contract'
import { CAR_PARTS, partAt, spotOf, type CarPart, type Spot } from '@rental/rules'
import { useState } from 'react'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import DamageList from '@/components/DamageList'
import DamageOutline from '@/components/DamageOutline'
import Dialog from '@/components/Dialog'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { hapticTick } from '@/device/haptics'
import { t } from '@/lang/i18n'
import { closeUpSlots } from '@/services/inspectionDraft'
import { photoQueue } from '@/services/photoQueue'
import type { Mark } from '@/services/work'
import { toast } from '@/utils/toast'
import MarkForm from './MarkForm'
import MarkList from './MarkList'

const partName = (part: CarPart) => t(`rental.parts.${part}`)

const LISTED_PARTS = [...CAR_PARTS].sort((one, other) => partName(one).localeCompare(partName(other)))

interface DamageEditorProps {
  /** The draft with which close-ups are kept. */
  draftName: string
  damages: Mark[]
  /** Undefined while it has not arrived. */
  earlier: Damage[] | undefined
  onChange: (damages: Mark[]) => void
}

const DamageEditor = ({ draftName, damages, earlier, onChange }: DamageEditorProps) => {
  const [open, setOpen] = useState<number | null>(null)
  const [moving, setMoving] = useState<number | null>(null)
  const [listing, setListing] = useState(false)
  const opened = damages.map((damage, index) => ({ damage, index })).find(({ index }) => index === open)

  const close = () => {
    setOpen(null)
    setListing(false)
  }

  const change = (next: Mark[]) => {
    const dropped = closeUpSlots(damages).filter((slot) => !closeUpSlots(next).includes(slot))
    onChange(next)
    if (dropped.length > 0) {
      void photoQueue.remove(dropped)
    }
  }

  const updateDamage = (index: number, changes: Partial<Mark>) =>
    change(damages.map((damage, at) => (at === index ? { ...damage, ...changes } : damage)))

  const startMoving = (index: number) => {
    setMoving(index)
    close()
  }

  const remove = (removed: Mark) => {
    change(damages.filter((damage) => damage !== removed))
    close()
  }

  const pick = (spot: Spot) => {
    const withNew = [...damages, { ...spot, note: '' }]
    hapticTick()
    setListing(false)
    if (moving !== null) {
      updateDamage(moving, spot)
      setMoving(null)
    } else if (inspection.shape.damages.safeParse(withNew).success) {
      onChange(withNew)
      setOpen(damages.length)
    } else {
      toast(t('rental.damage.full'), 'info')
    }
  }

  const onOpen = moving === null ? setOpen : undefined

  return (
    <>
      {moving !== null && (
        <Notice
          icon="open-with"
          message={t('rental.damage.moving', { number: moving + 1 })}
          action={{ label: t('rental.damage.stopMoving'), onPress: () => setMoving(null) }}
        />
      )}
      <Card>
        <DamageOutline damages={damages} earlier={earlier ?? []} onPick={pick} onOpen={onOpen} />
        <MarkList marks={damages} onOpen={onOpen} />
        <Button variant="link" icon="list" label={t('rental.damage.fromList')} onPress={() => setListing(true)} />
      </Card>
      {!earlier && (
        <Text variant="small" color="soft">
          {t('rental.damage.earlierUnknown')}
        </Text>
      )}
      {earlier && earlier.length > 0 && (
        <Card title={t('rental.damage.earlier')}>
          <Text variant="small" color="soft">
            {t('rental.damage.earlierNote')}
          </Text>
          <DamageList earlier damages={earlier} />
        </Card>
      )}
      {/* One dialog for both, as iOS cannot open one while another is closing. */}
      <Dialog
        visible={listing || opened !== undefined}
        title={
          opened
            ? t('rental.damage.mark', { number: opened.index + 1, part: partName(partAt(opened.damage)) })
            : t('rental.damage.whichPart')
        }
        dismissLabel={t(opened ? 'common.done' : 'common.cancel')}
        onDismiss={close}
      >
        {opened && (
          <MarkForm
            damage={opened.damage}
            draftName={draftName}
            onChange={(changes) => updateDamage(opened.index, changes)}
            onMove={() => startMoving(opened.index)}
            onRemove={() => remove(opened.damage)}
            onClose={close}
          />
        )}
        {!opened && listing && (
          <View>
            {LISTED_PARTS.map((part) => (
              <Row key={part} title={partName(part)} onPress={() => pick(spotOf(part))} />
            ))}
          </View>
        )}
      </Dialog>
    </>
  )
}

export default DamageEditor
