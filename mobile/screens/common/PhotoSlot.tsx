import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Icon, { type IconName } from '@/components/Icon'
import IconBadge from '@/components/IconBadge'
import ProgressBar from '@/components/ProgressBar'
import Notice from '@/components/Notice'
import PhotoViewer from '@/components/PhotoViewer'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { sizes, themed, type ColorName } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { photoQueue, type QueuedPhoto } from '@/services/photoQueue'
import QueuedImage from './QueuedImage'

interface PhotoSlotProps {
  slot: string
  photo: QueuedPhoto | undefined
  label: string
  /** A sketch of what to photograph, which fills the thumbnail until there is a photo. */
  placeholder?: ReactNode
  onTake: () => void
}

const statusOf = (
  { state, progress }: QueuedPhoto,
  online: boolean,
): { icon: IconName; color: ColorName; text: string } => {
  switch (state) {
    case 'waiting':
      return online
        ? { icon: 'schedule', color: 'soft', text: t('account.camera.slot.waiting') }
        : { icon: 'cloud-off', color: 'soft', text: t('account.camera.slot.offline') }
    case 'uploading': {
      const percent = Math.round(progress * 100)
      return { icon: 'cloud-upload', color: 'soft', text: t('account.camera.slot.uploading', { percent }) }
    }
    case 'uploaded':
      return { icon: 'check-circle', color: 'money', text: t('account.camera.slot.uploaded') }
    case 'failed':
      return { icon: 'error-outline', color: 'error', text: t('account.camera.slot.notUploaded') }
  }
}

/** One place in the photo queue: what to take, how its upload is going, and what to do when it went wrong. */
const PhotoSlot = ({ slot, photo, label, placeholder, onTake }: PhotoSlotProps) => {
  const styles = useStyles()
  const online = useOnline()
  const [viewing, setViewing] = useState(false)

  if (!photo) {
    return (
      <Card onPress={onTake} label={t('account.camera.slot.take', { label })} style={[styles.card, styles.row]}>
        <View style={styles.thumb}>{placeholder ?? <Icon name="image" size={28} color="primary" />}</View>
        <Text variant="strong" style={styles.textBlock}>
          {label}
        </Text>
        <IconBadge name="photo-camera" size={sizes.touch} />
      </Card>
    )
  }

  const status = statusOf(photo, online)
  const failed = photo.state === 'failed'
  const problem = failed ? t('account.camera.slot.failed') : photo.advice && t(`account.camera.advice.${photo.advice}`)

  return (
    <View role="group" aria-label={label}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Touchable
            aria-label={t('account.camera.slot.view', { label })}
            onPress={() => setViewing(true)}
            style={styles.thumb}
          >
            <QueuedImage photo={photo} label={label} />
          </Touchable>
          <View style={styles.textBlock}>
            <Text variant="strong">{label}</Text>
            <View style={styles.status}>
              <Icon name={status.icon} size={16} color={status.color} style={styles.statusIcon} />
              <Text variant="small" color={status.color} style={styles.textBlock}>
                {status.text}
              </Text>
            </View>
            {photo.state === 'uploading' && <ProgressBar label={label} share={photo.progress} />}
          </View>
          {!problem && (
            <Touchable aria-label={t('account.camera.slot.retake', { label })} onPress={onTake} style={styles.retake}>
              <Text variant="label" color="primary">
                {t('account.camera.retake')}
              </Text>
            </Touchable>
          )}
        </View>
        <Notice tone={failed ? 'danger' : 'warning'} message={problem} />
        {problem && (
          <View style={styles.row}>
            <Button small label={t('account.camera.retake')} onPress={onTake} style={styles.textBlock} />
            {failed && photo.uri && (
              <Button
                small
                variant="secondary"
                label={t('account.camera.slot.sendAgain')}
                onPress={() => photoQueue.retry(slot)}
                style={styles.textBlock}
              />
            )}
            {!failed && (
              <Button
                small
                variant="secondary"
                label={t('account.camera.slot.keep')}
                onPress={() => photoQueue.dismissAdvice(slot)}
                style={styles.textBlock}
              />
            )}
          </View>
        )}
      </Card>
      {viewing && (
        <PhotoViewer title={label} onClose={() => setViewing(false)}>
          <QueuedImage photo={photo} label={label} whole />
        </PhotoViewer>
      )}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  card: { padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  thumb: {
    width: 80,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.wash,
  },
  textBlock: { flex: 1 },
  retake: { justifyContent: 'center', paddingHorizontal: 5 },
  status: { flexDirection: 'row', gap: 5 },
  statusIcon: { marginTop: 2 },
}))

export default PhotoSlot
