import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useReveal } from './RevealArea'

/** Scrolls into view when it appears. Warnings, refusals and field errors do so by themselves. */
const Reveal = ({ children }: { children: ReactNode }) => {
  const view = useReveal(true)
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  )
}

export default Reveal
