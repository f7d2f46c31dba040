import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'
import type { RouteName, ScreenProps } from '@/config/routes'
import type { UserGroup } from './userGroups'

export interface ScreenEntry {
  name: RouteName
  component: ComponentType<object>
  userGroups: UserGroup[]
  options: NativeStackNavigationOptions
}

export const screen = <Name extends RouteName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  userGroups: UserGroup[],
  options: NativeStackNavigationOptions & { title: string },
): ScreenEntry => ({ name, component: component as ComponentType<object>, userGroups, options })
