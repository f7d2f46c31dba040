import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType, ReactNode } from 'react'
import IconButton from '@/components/IconButton'
import type { Routes } from '@/config/routes'
import { useTheme } from '@/config/theme'
import { useReducedMotion } from '@/device/motion'
import { t } from '@/lang/i18n'
import { saveLastScreen } from '@/services/lastScreen'
import { navigationRef, openScreen, openPendingScreen } from '@/services/navigationRef'
import { leaveWrites } from '@/services/writeNotices'
import { FIRST_SCREEN, type UserGroup } from './userGroups'
import Header from './Header'
import type { ScreenEntry } from './screen'
import ScreenFrame from './ScreenFrame'
import TabBar, { isTab } from './TabBar'

const Stack = createNativeStackNavigator<Routes>()

const profileButton = () => (
  <IconButton
    icon="account-circle"
    label={t('common.tabs.Profile')}
    color="onBar"
    onPress={() => openScreen('Profile')}
  />
)

// Pending has a link to the map among its content. The steps before it keep theirs out of the way.
const mapAndProfileButtons = () => (
  <>
    <IconButton icon="map" label={t('visitor.browse')} color="onBar" onPress={() => openScreen('Home')} />
    {profileButton()}
  </>
)

export interface FrameProps {
  /** The open screens, the one in front last. */
  stack: readonly { key: string; name: string; params?: object }[]
  children: ReactNode
}

export interface NavigatorProps {
  userGroup: UserGroup
  screens: ScreenEntry[]
  /** Surrounds all the screens, as the office's side menu does. */
  Frame?: ComponentType<FrameProps>
}

// There is no `linking`: on the web, screens' paths would collide with the API's.
const Navigator = ({ userGroup, screens, Frame }: NavigatorProps) => {
  const { dark, colors } = useTheme()
  const animation = useReducedMotion() ? 'none' : 'default'
  const base = dark ? DarkTheme : DefaultTheme
  const hasTabs = userGroup === 'approved'
  const first = FIRST_SCREEN[userGroup]

  const optionsFor = (name: string): NativeStackNavigationOptions => {
    if (hasTabs) {
      return isTab(name) ? { animation: 'none', headerBackVisible: false } : {}
    }
    if (name !== first || userGroup === 'signedOut') {
      return {}
    }
    return { headerRight: userGroup === 'draft' || userGroup === 'rejected' ? mapAndProfileButtons : profileButton }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      onReady={openPendingScreen}
      onStateChange={saveLastScreen}
    >
      <Stack.Navigator
        initialRouteName={first}
        layout={Frame && (({ state, children }) => <Frame stack={state.routes}>{children}</Frame>)}
        screenListeners={{ focus: leaveWrites }}
        screenOptions={({ route }) => ({
          header: (props) => <Header {...props} framed={Boolean(Frame)} />,
          animation,
          ...optionsFor(route.name),
        })}
        screenLayout={({ route, options, children: content }) => (
          <ScreenFrame
            name={route.name}
            hasHeader={options.headerShown !== false}
            tabBar={hasTabs && isTab(route.name) && <TabBar current={route.name} />}
          >
            {content}
          </ScreenFrame>
        )}
      >
        {screens
          .filter(({ userGroups }) => userGroups.includes(userGroup))
          .map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}

export default Navigator
