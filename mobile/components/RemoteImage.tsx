import { onlineManager } from '@tanstack/react-query'
import { Image, type ImageProps } from 'expo-image'
import { useEffect, useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { t } from '@/lang/i18n'
import Icon, { type IconName } from './Icon'

export interface RemoteImageProps extends Pick<ImageProps, 'contentFit' | 'cachePolicy'> {
  imageKey: string | null | undefined
  /** Left out while the photo is on its way. */
  uri: string | undefined
  unavailable?: boolean
  label: string
  fallbackIcon: IconName
  onLoad?: () => void
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>
}

/** A photo from the server, or an icon when there is none or it cannot be had. */
const RemoteImage = ({
  imageKey,
  uri,
  unavailable,
  label,
  fallbackIcon,
  contentFit = 'contain',
  style,
  ...image
}: RemoteImageProps) => {
  const [failedKey, setFailedKey] = useState<string>()
  useEffect(() => onlineManager.subscribe((online) => online && setFailedKey(undefined)), [])

  const available = imageKey && !unavailable && failedKey !== imageKey

  return (
    <View style={[styles.frame, style]}>
      {available && uri ? (
        <Image
          {...image}
          source={uri}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={imageKey}
          onError={() => setFailedKey(imageKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!available && (
        <View role="img" aria-label={t(imageKey ? 'common.photoFailed' : 'common.noPhoto')}>
          <Icon name={fallbackIcon} size={40} color="outline" />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})

export default RemoteImage
