import { onlineManager } from '@tanstack/react-query'
import { Image, type ImageContentFit } from 'expo-image'
import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import { photoSource, type PhotoSize } from '@/services/api'
import Icon, { type IconName } from './Icon'

export interface PhotoProps {
  imageKey: string | null | undefined
  label: string
  size?: PhotoSize
  /** A document or an inspection photo: fetched with the token, and never written to the phone's disk. */
  isPrivate?: boolean
  fit?: ImageContentFit
  fallbackIcon?: IconName
  onLoad?: () => void
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>
}

const Photo = ({ imageKey, label, size = 'thumb', isPrivate = false, fit = 'contain', fallbackIcon = isPrivate ? 'broken-image' : 'directions-car', onLoad, style }: PhotoProps) => {
  const styles = useStyles()
  const [failedKey, setFailedKey] = useState<string>()
  // On the web, a new source object would fetch a private photo again.
  const source = useMemo(() => imageKey ? photoSource(imageKey, size, isPrivate) : null, [imageKey, size, isPrivate])
  useEffect(() => onlineManager.subscribe((online) => online && setFailedKey(undefined)), [])

  return (
    <View style={[styles.frame, Boolean(imageKey) && !isPrivate && styles.car, style]}>
      {imageKey && failedKey !== imageKey
        ? (
            <Image
              source={source}
              accessibilityLabel={label}
              contentFit={fit}
              cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
              recyclingKey={imageKey}
              onLoad={onLoad}
              onError={() => setFailedKey(imageKey)}
              style={StyleSheet.absoluteFill}
            />
          )
        : (
            <View role="img" aria-label={t(imageKey ? 'common.photoFailed' : 'common.noPhoto')}>
              <Icon name={fallbackIcon} size={40} color="outline" />
            </View>
          )}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  car: { borderRadius: sizes.cardRadius, backgroundColor: colors.studio },
}))

export default Photo
