import { randomUUID } from 'expo-crypto'
import { Fragment, useState } from 'react'
import Button from '@/components/Button'
import Camera from '@/components/Camera'
import Notice from '@/components/Notice'
import { pickFile, PICKS_PHOTOS } from '@/device/pickFile'
import { usePhotos } from '@/hooks/usePhotos'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { slotIn } from '@/services/drafts'
import { photoQueue } from '@/services/photoQueue'
import PhotoSlot from './PhotoSlot'

interface PhotoListProps {
  draftName: string
  slots: string[]
  onChange: (slots: string[]) => void
  most: number
  /** What to photograph, and why the camera is needed. */
  hint: string
  why: string
  /** Given, a computer also offers its files, under this label. */
  fileLabel?: string
}

const PhotoList = ({ draftName, slots, onChange, most, hint, why, fileLabel }: PhotoListProps) => {
  const photos = usePhotos()
  const [shooting, setShooting] = useState<string>()

  const accept = async (slot: string, uri: string) => {
    await photoQueue.add(slot, uri)
    onChange(slots.includes(slot) ? slots : [...slots, slot])
    setShooting(undefined)
  }

  const chooseFile = useWrite(async () => {
    const file = await pickFile(['.jpg', '.jpeg', '.png'])
    if (file) {
      await accept(slotIn(draftName, randomUUID()), file.uri)
    }
  })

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
      {slots.length < most && (
        <Button
          small
          variant="secondary"
          icon="photo-camera"
          label={t('help.form.addPhoto')}
          onPress={() => setShooting(slotIn(draftName, randomUUID()))}
        />
      )}
      {slots.length < most && PICKS_PHOTOS && fileLabel && (
        <Button small variant="secondary" icon="upload-file" label={fileLabel} onPress={chooseFile.run} />
      )}
      <Notice tone="danger" message={chooseFile.refusal && t('renter.claims.unreadablePhoto')} />
      {shooting && (
        <Camera
          shot={{ title: t('help.form.addPhoto'), hint, facing: 'back', aspect: 4 / 3 }}
          why={why}
          onPhoto={(uri) => accept(shooting, uri)}
          onClose={() => setShooting(undefined)}
        />
      )}
    </>
  )
}

export default PhotoList
