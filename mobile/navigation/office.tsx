import type { ScreenEntry } from './screen'

export const officeScreens: ScreenEntry[] = []
