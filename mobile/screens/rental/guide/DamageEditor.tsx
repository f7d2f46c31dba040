import { inspection, type Damage } from '@rental/contract'
import { CAR_PARTS, spotOf, type Spot } from '@rental/rules'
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
import { feelTick } from '@/device/haptics'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'
import MarkDialog from './MarkDialog'

const partName = (part: typeof CAR_PARTS[number]) => t(`rental.parts.${part}`)

const LISTED_PARTS = [...CAR_PARTS].sort((one, other) => partName(one).localeCompare(partName(other)))

interface DamageEditorProps {
  damages: Damage[]
  /** Undefined while it has not arrived. */
  earlier: Damage[] | undefined
  onChange: (damages: Damage[]) => void
}

const DamageEditor = ({ damages, earlier, onChange }: DamageEditorProps) => {
  const [open, setOpen] = useState<number | null>(null)
  const [moving, setMoving] = useState<number | null>(null)
  const [listing, setListing] = useState(false)
  const opened = open === null ? undefined : damages[open]

  const amend = (index: number, changes: Partial<Damage>) => onChange(damages.map((damage, at) => at === index ? { ...damage, ...changes } : damage))

  const pick = (spot: Spot) => {
    const withNew = [...damages, { ...spot, note: '' }]
    feelTick()
    setListing(false)
    if (moving !== null) {
      amend(moving, spot)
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
        <Notice icon="open-with" message={t('rental.damage.moving', { number: moving + 1 })} action={{ label: t('rental.damage.stopMoving'), onPress: () => setMoving(null) }} />
      )}
      <Card>
        <DamageOutline damages={damages} earlier={earlier ?? []} onPick={pick} onOpen={onOpen} />
        <DamageList damages={damages} onOpen={onOpen} />
        <Button variant="link" icon="list" label={t('rental.damage.fromList')} onPress={() => setListing(true)} />
      </Card>
      {!earlier && <Text variant="small" color="soft">{t('rental.damage.earlierUnknown')}</Text>}
      {earlier && earlier.length > 0 && (
        <Card title={t('rental.damage.earlier')}>
          <Text variant="small" color="soft">{t('rental.damage.earlierNote')}</Text>
          <DamageList earlier damages={earlier} />
        </Card>
      )}
      {listing && (
        <Dialog title={t('rental.damage.whichPart')} onDismiss={() => setListing(false)}>
          <View>{LISTED_PARTS.map((part) => <Row key={part} title={partName(part)} onPress={() => pick(spotOf(part))} />)}</View>
        </Dialog>
      )}
      {open !== null && opened && (
        <MarkDialog
          damage={opened}
          number={open + 1}
          onNote={(note) => amend(open, { note })}
          onMove={() => {
            setMoving(open)
            setOpen(null)
          }}
          onRemove={() => {
            onChange(damages.filter((damage) => damage !== opened))
            setOpen(null)
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  )
}

export default DamageEditor
