import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import Button from '@/components/Button'
import Camera from '@/components/Camera'
import { usePhotos } from '@/hooks/usePhotos'
import { t } from '@/lang/i18n'
import { slotIn } from '@/services/drafts'
import { photoQueue } from '@/services/photoQueue'
import PhotoSlot from '../../common/PhotoSlot'

const SHOT = {
  title: t('rental.damage.closeUp'),
  hint: t('rental.damage.closeUpHint'),
  facing: 'back',
  aspect: 4 / 3,
} as const

interface CloseUpProps {
  draftName: string
  slot: string | undefined
  onChange: (slot: string | undefined) => void
}

/** A damage mark's optional photo. */
const CloseUp = ({ draftName, slot, onChange }: CloseUpProps) => {
  const [shooting, setShooting] = useState(false)
  const photo = usePhotos()[slot ?? '']

  // Each photo gets a slot of its own, so a retake never alters work that is already in the queue.
  const accept = async (uri: string) => {
    const taken = slotIn(draftName, randomUUID())
    await photoQueue.add(taken, uri)
    onChange(taken)
    setShooting(false)
  }

  return (
    <>
      <PhotoSlot slot={slot ?? ''} photo={photo} label={SHOT.title} onTake={() => setShooting(true)} />
      {photo && <Button variant="link" label={t('rental.damage.removeCloseUp')} onPress={() => onChange(undefined)} />}
      <Camera
        shot={shooting ? SHOT : null}
        why={t('rental.photos.why')}
        onPhoto={accept}
        onClose={() => setShooting(false)}
      />
    </>
  )
}

export default CloseUp
