import type { ScreenEntry } from './screen'

export const renterScreens: ScreenEntry[] = []
