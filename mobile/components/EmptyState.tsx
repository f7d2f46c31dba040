import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { column, type Tone } from '@/config/theme'
import Button, { type ButtonProps } from './Button'
import type { IconName } from './Icon'
import IconBadge from './IconBadge'
import Text from './Text'

export interface EmptyStateProps {
  icon: IconName
  tone?: Tone
  title: string
  /** What to do next. */
  message?: string
  action?: ButtonProps
  children?: ReactNode
}

const EmptyState = ({ icon, tone, title, message, action, children }: EmptyStateProps) => (
  <View style={styles.state}>
    <IconBadge name={icon} tone={tone} size={80} />
    <Text variant="heading" center style={styles.title}>
      {title}
    </Text>
    {message ? (
      <Text color="soft" center>
        {message}
      </Text>
    ) : null}
    {action && <Button variant="secondary" {...action} style={styles.action} />}
    {children}
  </View>
)

const styles = StyleSheet.create({
  state: {
    ...column,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 40,
    paddingHorizontal: 20,
  },
  title: { marginTop: 5 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: 10 },
})

export default EmptyState
