import { Image } from 'expo-image'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { column, sizes, themed, useTheme } from '@/config/theme'
import { hapticTick } from '@/device/haptics'
import { photoFiles } from '@/device/photoFiles'
import { shrinkPhoto } from '@/device/shrinkPhoto'
import Viewfinder, { type Shutter, type ViewfinderProps } from '@/device/Viewfinder'
import { t } from '@/lang/i18n'
import Button from './Button'
import IconButton from './IconButton'
import Notice from './Notice'
import Text from './Text'
import Touchable from './Touchable'

export interface Shot {
  title: string
  hint: string
  facing: ViewfinderProps['facing']
  /** Drawn over the live view, and fills its window. */
  overlay?: ReactNode
  /** The window's width over its height. */
  aspect?: number
  /** Such as "2 of 5". */
  step?: string
}

interface CameraStageProps {
  shot: Shot
  onPhoto: (uri: string) => Promise<unknown>
  onBroken: () => void
}

const UPRIGHT = 3 / 4

const CameraStage = ({ shot: { hint, facing, overlay, aspect = UPRIGHT }, onPhoto, onBroken }: CameraStageProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const shutter = useRef<Shutter>(null)
  const [area, setArea] = useState({ width: 0, height: 0 })
  const [readyFacing, setReadyFacing] = useState<string>()
  const [torch, setTorch] = useState(false)
  const [busy, setBusy] = useState(false)
  const [picture, setPicture] = useState<string>()
  const [problem, setProblem] = useState<string>()
  const acceptedUri = useRef<string>(null)

  // A photo may show an ID, so one that was not accepted is deleted.
  useEffect(
    () => () => {
      if (picture && picture !== acceptedUri.current) {
        photoFiles.discard(picture)
      }
    },
    [picture],
  )

  const attempt = (work: () => Promise<unknown>, failure: string) => {
    setBusy(true)
    setProblem(undefined)
    void work()
      .catch(() => setProblem(failure))
      .finally(() => setBusy(false))
  }

  const take = () =>
    attempt(async () => {
      hapticTick()
      const original = await shutter.current?.capture()
      setPicture(original && (await shrinkPhoto(original, aspect)))
    }, t('account.camera.captureFailed'))

  const accept = (uri: string) =>
    attempt(async () => {
      acceptedUri.current = uri
      await onPhoto(uri).finally(() => setPicture(undefined))
    }, t('account.camera.saveFailed'))

  const width = Math.min(area.width, area.height * aspect)
  const hasTorch = facing === 'back'
  const waiting = busy || readyFacing !== facing

  return (
    <View style={styles.stage}>
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <View style={[styles.window, { width, height: width / aspect }]}>
          {/* Keyed, as a browser's camera does not say that it is ready after a flip. */}
          <Viewfinder
            key={facing}
            ref={shutter}
            facing={facing}
            torch={torch && hasTorch && !picture}
            onReady={() => setReadyFacing(facing)}
            onFailed={onBroken}
          />
          {picture ? (
            <Image
              source={picture}
              accessibilityLabel={t('account.camera.preview')}
              contentFit="contain"
              cachePolicy="none"
              style={styles.preview}
            />
          ) : (
            <View aria-hidden style={StyleSheet.absoluteFill}>
              {overlay}
            </View>
          )}
        </View>
      </View>
      <Notice tone="danger" message={problem} />
      <Text color="onNight" center aria-live="polite" maxFontSizeMultiplier={1.5} style={styles.hint}>
        {picture ? t('account.camera.check') : hint}
      </Text>
      {picture ? (
        <View style={styles.controls}>
          <Button
            variant="secondary"
            label={t('account.camera.retake')}
            disabled={busy}
            onPress={() => setPicture(undefined)}
            style={styles.choice}
          />
          <Button label={t('account.camera.use')} busy={busy} onPress={() => accept(picture)} style={styles.choice} />
        </View>
      ) : (
        <View style={styles.controls}>
          <View style={styles.side} />
          <Touchable aria-label={t('account.camera.shutter')} disabled={waiting} onPress={take} style={styles.shutter}>
            <View style={styles.shutterCore}>{waiting && <ActivityIndicator aria-hidden color={colors.night} />}</View>
          </Touchable>
          <View style={styles.side}>
            {hasTorch && (
              <IconButton
                icon={torch ? 'flashlight-on' : 'flashlight-off'}
                label={t(torch ? 'account.camera.torchOff' : 'account.camera.torchOn')}
                color={torch ? 'night' : 'onNight'}
                onPress={() => setTorch(!torch)}
                style={[styles.torch, torch && styles.torchLit]}
              />
            )}
          </View>
        </View>
      )}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  stage: { ...column, flex: 1, gap: 10, padding: 10 },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  window: { position: 'absolute', overflow: 'hidden', borderRadius: sizes.controlRadius },
  preview: { position: 'absolute', inset: 0, backgroundColor: colors.night },
  hint: { minHeight: 44, paddingHorizontal: 10 },
  controls: { minHeight: 90, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 5 },
  choice: { flex: 1 },
  side: { flex: 1, alignItems: 'center' },
  shutter: { width: 76, height: 76, padding: 4, borderWidth: 4, borderColor: colors.onNight, borderRadius: 38 },
  shutterCore: { flex: 1, justifyContent: 'center', borderRadius: 30, backgroundColor: colors.onNight },
  torch: { width: 50, height: 50, borderWidth: 1, borderColor: colors.outline, borderRadius: 25 },
  torchLit: { backgroundColor: colors.onNight },
}))

export default CameraStage
