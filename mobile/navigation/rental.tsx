import type { ScreenEntry } from './screen'

export const rentalScreens: ScreenEntry[] = []
