import { useLayoutEffect } from 'react'
import { useAppNavigation } from './useAppNavigation'

export const useTitle = (title: string) => {
  const navigation = useAppNavigation()
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])
}
