import type { ScreenEntry } from './screen'

export const accountScreens: ScreenEntry[] = []
