import { useState } from 'react'
import { ScrollView } from 'react-native'
import { themed } from '@/config/theme'
import { openSettings } from '@/device/settings'
import { useCameraAccess } from '@/device/Viewfinder'
import { t } from '@/lang/i18n'
import Button from './Button'
import CameraStage, { type Shot } from './CameraStage'
import EmptyState from './EmptyState'
import MediaSheet from './MediaSheet'

export type { Shot }

interface CameraProps {
  /** Null while the camera is closed. */
  shot: Shot | null
  /** What the photos are for, told to someone who denied the camera. */
  why: string
  /** Receives the shrunk photo, and owns its file from then on. The camera stays open for the next shot. */
  onPhoto: (uri: string) => Promise<unknown>
  onClose: () => void
}

const OpenCamera = ({ shot, why, onPhoto }: Pick<CameraProps, 'why' | 'onPhoto'> & { shot: Shot }) => {
  const styles = useStyles()
  const { access, ask } = useCameraAccess()
  const [broken, setBroken] = useState(false)

  if (access === 'asking') {
    return null
  }
  if (access === 'granted' && !broken) {
    return <CameraStage shot={shot} onPhoto={onPhoto} onBroken={() => setBroken(true)} />
  }
  const tryAgain = () => {
    setBroken(false)
    ask()
  }
  const problem =
    access === 'denied'
      ? {
          title: t('account.camera.deniedTitle'),
          message: `${why}\n\n${t('account.camera.deniedAdvice')}`,
          action: { label: t('common.openSettings'), variant: 'primary', onPress: openSettings } as const,
        }
      : { title: t('account.camera.brokenTitle'), message: t('account.camera.brokenAdvice') }
  return (
    <ScrollView style={styles.problem} contentContainerStyle={styles.fill}>
      <EmptyState icon="no-photography" {...problem}>
        <Button variant="link" label={t('account.camera.tryAgain')} onPress={tryAgain} />
      </EmptyState>
    </ScrollView>
  )
}

/** A full-screen camera with an overlay, a torch, preview and retake. It never offers the gallery. */
const Camera = ({ shot, onClose, ...rest }: CameraProps) =>
  shot && (
    <MediaSheet title={shot.title} detail={shot.step} onClose={onClose}>
      <OpenCamera shot={shot} {...rest} />
    </MediaSheet>
  )

const useStyles = themed(({ colors }) => ({
  problem: { backgroundColor: colors.page },
  fill: { flexGrow: 1 },
}))

export default Camera
