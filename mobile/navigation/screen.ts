import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'
import type { RouteName, ScreenProps } from '@/config/routes'
import type { Audience } from './audience'

export interface ScreenEntry {
  name: RouteName
  component: ComponentType<object>
  audiences: Audience[]
  options: NativeStackNavigationOptions
}

export const screen = <Name extends RouteName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  audiences: Audience[],
  options: NativeStackNavigationOptions & { title: string },
): ScreenEntry => ({ name, component: component as ComponentType<object>, audiences, options })
