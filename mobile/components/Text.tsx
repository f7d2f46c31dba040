import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { themed, typeScale, type ColorName } from '@/config/theme'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale
  color?: ColorName
  center?: boolean
}

// Large type scales less with the phone's font size, but stays larger than body text.
const MOST_GROWTH: Partial<Record<keyof typeof typeScale, number>> = {
  title: 1.5,
  price: 1.7,
  heading: 1.75,
  button: 1.7,
}

const keepTimesWhole = (text: string) => text.replace(/(:\d\d) ([AP]M)/g, '$1\u00A0$2')

const Text = ({ variant = 'body', color = 'text', center, style, children, ...rest }: TextProps) => {
  const colorStyles = useColorStyles()
  const isHeading = variant === 'title' || variant === 'heading'
  return (
    <NativeText
      {...(isHeading && { role: 'heading', 'aria-level': 2 })}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[styles[variant], colorStyles[color], center && styles.center, style]}
      {...rest}
    >
      {typeof children === 'string' ? keepTimesWhole(children) : children}
    </NativeText>
  )
}

// On the web a style sheet is compiled to classes once, while a plain object is processed at every render.
const styles = StyleSheet.create({ ...typeScale, center: { textAlign: 'center' } })
const useColorStyles = themed(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
)

export default Text
