import { useWindowDimensions } from 'react-native'

const WIDE_FROM = 1000

/** Whether the window has room for the office's side menu and a table beside it. */
export const useWide = () => {
  const { width, fontScale } = useWindowDimensions()
  return width >= WIDE_FROM * Math.max(1, fontScale)
}
