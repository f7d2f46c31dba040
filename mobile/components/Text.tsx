import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { typeScale, useTheme, type ColorName } from '@/config/theme'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale
  color?: ColorName
  center?: boolean
}

const Text = ({ variant = 'body', color = 'text', center, style, ...rest }: TextProps) => {
  const { colors } = useTheme()
  const isHeading = variant === 'title' || variant === 'heading'
  return (
    <NativeText
      {...(isHeading && { role: 'heading', 'aria-level': 2 })}
      style={[typeScale[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  )
}

export default Text
