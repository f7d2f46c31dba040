import { MOST_HELP_PHOTOS } from '@rental/contract'
import { randomUUID } from 'expo-crypto'
import { Fragment, useState } from 'react'
import Button from '@/components/Button'
import Camera from '@/components/Camera'
import { usePhotos } from '@/hooks/usePhotos'
import { t } from '@/lang/i18n'
import { slotIn } from '@/services/drafts'
import { photoQueue } from '@/services/photoQueue'
import PhotoSlot from '../common/PhotoSlot'

const SHOT = { title: t('help.form.addPhoto'), hint: t('help.form.photoHint'), facing: 'back', aspect: 4 / 3 } as const

interface HelpPhotosProps {
  draftName: string
  slots: string[]
  onChange: (slots: string[]) => void
}

const HelpPhotos = ({ draftName, slots, onChange }: HelpPhotosProps) => {
  const photos = usePhotos()
  const [shooting, setShooting] = useState<string>()

  const accept = async (slot: string, uri: string) => {
    await photoQueue.add(slot, uri)
    onChange(slots.includes(slot) ? slots : [...slots, slot])
    setShooting(undefined)
  }

  const remove = (slot: string) => {
    onChange(slots.filter((other) => other !== slot))
    return photoQueue.remove([slot])
  }

  return (
    <>
      {slots.map((slot, index) => (
        <Fragment key={slot}>
          <PhotoSlot
            slot={slot}
            photo={photos[slot]}
            label={t('help.form.photo', { number: index + 1 })}
            onTake={() => setShooting(slot)}
          />
          <Button
            variant="link"
            label={t('help.form.removePhoto', { number: index + 1 })}
            onPress={() => remove(slot)}
          />
        </Fragment>
      ))}
      {slots.length < MOST_HELP_PHOTOS && (
        <Button
          small
          variant="secondary"
          icon="photo-camera"
          label={t('help.form.addPhoto')}
          onPress={() => setShooting(slotIn(draftName, randomUUID()))}
        />
      )}
      {shooting && (
        <Camera
          shot={SHOT}
          why={t('help.form.why')}
          onPhoto={(uri) => accept(shooting, uri)}
          onClose={() => setShooting(undefined)}
        />
      )}
    </>
  )
}

export default HelpPhotos
