import { CommonActions } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useWide } from '@/components/useWide'
import type { MenuEntry } from '@/screens/office/shell/menu'
import SideMenu from '@/screens/office/shell/SideMenu'
import { navigationRef } from '@/services/navigationRef'
import type { FrameProps } from './Navigator'

/** Puts the menu beside every screen on a wide window. Today stays at the bottom of the stack. */
const OfficeFrame = ({ stack, children }: FrameProps) => {
  const open = ({ route, params }: MenuEntry) => {
    const today = stack.slice(0, 1).map(({ key, name }) => ({ key, name }))
    const routes = route === 'OfficeHome' ? today : [...today, { name: route, params }]
    navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }))
  }

  return (
    <View testID="Office" style={styles.frame}>
      {useWide() && <SideMenu stack={stack} onOpen={open} />}
      <View role="main" style={styles.screens}>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
})

export default OfficeFrame
