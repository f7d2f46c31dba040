import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Button from '@/components/Button'
import Camera from '@/components/Camera'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import CarImage from '@/components/CarImage'
import { pickFile, PICKS_PHOTOS } from '@/device/pickFile'
import { usePhotos } from '@/hooks/usePhotos'
import { t } from '@/lang/i18n'
import { photoQueue } from '@/services/photoQueue'
import PhotoSlot from '../../common/PhotoSlot'

const SLOT = 'admin:car'

const removeQueuedPhoto = () => void photoQueue.remove([SLOT])

interface CarPhotoProps {
  label: string
  /** Empty for none. */
  imageKey: string
  error?: string
  onChange: (imageKey: string) => void
  onUploading: (uploading: boolean) => void
}

const CarPhoto = ({ label, imageKey, error, onChange, onUploading }: CarPhotoProps) => {
  const queued = usePhotos()[SLOT]
  const [taken, setTaken] = useState(false)
  const [shooting, setShooting] = useState(false)
  // A photo left in the queue by an app that was closed belongs to another car.
  const photo = taken ? queued : undefined
  const uploadedKey = photo?.imageKey
  const uploading = Boolean(photo) && !uploadedKey

  useEffect(() => removeQueuedPhoto, [])
  useEffect(() => onUploading(uploading), [uploading, onUploading])
  useEffect(() => {
    if (uploadedKey) {
      onChange(uploadedKey)
    }
  }, [uploadedKey, onChange])

  const keep = async (uri: string) => {
    await photoQueue.add(SLOT, uri)
    setTaken(true)
    setShooting(false)
  }

  const choose = async () => {
    const file = await pickFile(['.jpg', '.jpeg', '.png'])
    if (file) {
      await keep(file.uri)
    }
  }

  const remove = () => {
    removeQueuedPhoto()
    onChange('')
  }

  return (
    <>
      {!photo && imageKey ? (
        <Card>
          <CarImage imageKey={imageKey} label={label} style={styles.photo} />
          <Button
            small
            variant="secondary"
            icon="photo-camera"
            label={t('office.form.replacePhoto')}
            onPress={() => setShooting(true)}
          />
        </Card>
      ) : (
        <PhotoSlot slot={SLOT} photo={photo} label={label} onTake={() => setShooting(true)} />
      )}
      {PICKS_PHOTOS && (
        <Button
          small
          variant="secondary"
          icon="upload-file"
          label={t('office.form.photoFromFile')}
          onPress={() => void choose()}
        />
      )}
      {Boolean(photo ?? imageKey) && <Button variant="link" label={t('office.form.removePhoto')} onPress={remove} />}
      <Notice tone="danger" message={error} />
      <Camera
        shot={shooting ? { title: label, hint: t('office.form.photoAdvice'), facing: 'back', aspect: 3 / 2 } : null}
        why={t('office.form.whyCamera')}
        onPhoto={keep}
        onClose={() => setShooting(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  photo: { height: 140 },
})

export default CarPhoto
