import { INSPECTION_SHOTS, type InspectionShot } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Camera, { type Shot } from '@/components/Camera'
import { t } from '@/lang/i18n'
import { photoQueue } from '@/services/photoQueue'
import PhotoSlot from '../../common/PhotoSlot'
import ShotSketch from './ShotSketch'
import StepFrame, { type StepProps } from './StepFrame'

const cameraShot = (shot: InspectionShot): Shot => ({
  title: t(`rental.shots.${shot}.name`),
  hint: t(`rental.shots.${shot}.hint`),
  step: t('common.oneOf', { number: INSPECTION_SHOTS.indexOf(shot) + 1, count: INSPECTION_SHOTS.length }),
  facing: 'back',
  aspect: 4 / 3,
  overlay: <ShotSketch overCamera shot={shot} />,
})

const PhotosStep = ({ guide, notice }: StepProps) => {
  const { shots, draft, change } = guide
  const missing = shots.filter(({ photo }) => !photo).map(({ shot }) => shot)
  const current = shots.find(({ shot }) => shot === draft.shooting)
  const shoot = (shot: InspectionShot | undefined) => change({ shooting: shot ?? null, refusal: null })

  const accept = async (taken: { shot: InspectionShot; slot: string }, uri: string) => {
    await guide.withdraw()
    await photoQueue.add(taken.slot, uri)
    shoot(missing.find((shot) => shot !== taken.shot))
  }

  const take =
    missing.length === shots.length ? t('rental.photos.take') : t('rental.photos.takeRest', { count: missing.length })
  const action =
    missing.length > 0
      ? ({ label: take, icon: 'photo-camera', onPress: () => shoot(missing[0]) } as const)
      : { label: t('common.continue'), onPress: guide.next }

  return (
    <StepFrame
      guide={guide}
      notice={notice}
      title={t('rental.photos.title')}
      intro={t(`rental.photos.${guide.phase}`)}
      action={action}
    >
      <View style={styles.slots}>
        {shots.map(({ shot, slot, photo }) => (
          <PhotoSlot
            key={shot}
            slot={slot}
            photo={photo}
            label={t(`rental.shots.${shot}.name`)}
            placeholder={<ShotSketch shot={shot} />}
            onTake={() => shoot(shot)}
          />
        ))}
      </View>
      {current && (
        <Camera
          why={t('rental.photos.why')}
          shot={cameraShot(current.shot)}
          onPhoto={(uri) => accept(current, uri)}
          onClose={() => shoot(undefined)}
        />
      )}
    </StepFrame>
  )
}

const styles = StyleSheet.create({
  slots: { gap: 10 },
})

export default PhotosStep
