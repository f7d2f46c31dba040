import type { ScreenEntry } from './screen'

export const bookingScreens: ScreenEntry[] = []
