import { StyleSheet, View } from 'react-native'
import { useTheme, type Tone } from '@/config/theme'
import Icon, { type IconName } from './Icon'

interface IconBadgeProps {
  name: IconName
  size?: number
  /** The brand's colours when left out. */
  tone?: Tone
}

const IconBadge = ({ name, size = 40, tone }: IconBadgeProps) => {
  const { colors, tones } = useTheme()
  const { textColor, fill } = tone ? tones[tone] : { textColor: colors.primary, fill: colors.wash }
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size / 2, backgroundColor: fill }]}>
      <Icon name={name} size={Math.round(size * 0.55)} style={{ color: textColor }} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
})

export default IconBadge
