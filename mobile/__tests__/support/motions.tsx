import { NavigationContainer } from '@react-navigation/native'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { getAnimatedStyle } from 'react-native-reanimated'
import Entrance from '@/device/Entrance'
import MapCanvas from '@/device/map/MapCanvas'
import { viewCommands } from './phone'

export const AT_REST = [{ translateY: 0 }, { scaleX: 1 }, { scaleY: 1 }]

/** Where an entrance is at first, a moment later, and after a second. It needs fake timers. */
export const framesOf = (motion) => {
  render(<Entrance motion={motion} testID="entering" />)
  return [0, 80, 1000].map((ms) => {
    act(() => jest.advanceTimersByTime(ms))
    return getAnimatedStyle(screen.getByTestId('entering')).transform
  })
}

export const howTheMapMoves = () => {
  render(<MapCanvas label="Map" frame={[{ lat: 6.8, lng: -58.16 }]} markers={[]} />, { wrapper: NavigationContainer })
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 360, height: 600 } } })
  return viewCommands.map(([command]) => command)
}
