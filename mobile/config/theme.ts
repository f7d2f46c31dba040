import { useSyncExternalStore } from 'react'
import { Appearance, StyleSheet, type TextStyle } from 'react-native'
import { createStore } from '@/utils/store'

const fixed = {
  brand: '#f37022',
  onBar: '#ffffff',
  /** Over a camera view or a photo, in either scheme. */
  night: '#000000',
  onNight: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.25)',
}

const light = {
  dark: false,
  colors: {
    ...fixed,
    primary: '#b84a08',
    onPrimary: '#ffffff',
    bar: '#b84a08',
    wash: '#feeee4',
    page: '#f5f5f5',
    card: '#ffffff',
    hairline: '#d9d8d9',
    outline: '#8c8c8c',
    muted: '#e8e8e8',
    text: '#212121',
    soft: '#676767',
    error: '#d32f2f',
    money: '#1b6b3f',
    moneyFill: '#e5efe5',
    position: '#1a66d2',
    mapWater: '#aad3ea',
    mapLand: '#f3f0e7',
    mapAbroad: '#e4e3df',
    mapLine: '#d9d4c4',
    mapLabel: '#55524a',
  },
  tones: {
    warning: { textColor: '#9a4200', fill: '#fbdcc2' },
    info: { textColor: '#125ea6', fill: '#d9e7f4' },
    live: { textColor: '#ffffff', fill: '#1b6b3f' },
    success: { textColor: '#1b6b3f', fill: '#cdecda' },
    danger: { textColor: '#b3211e', fill: '#fbdfde' },
    neutral: { textColor: '#4a565e', fill: '#d9d9d9' },
  },
}

export type Theme = typeof light
export type ColorName = keyof Theme['colors']
export type Tone = keyof Theme['tones']

const dark: Theme = {
  dark: true,
  colors: {
    ...fixed,
    primary: '#ff9552',
    onPrimary: '#2a1200',
    bar: '#3d1c08',
    wash: '#38220f',
    page: '#121212',
    card: '#1e1e1e',
    hairline: '#3a3a3a',
    outline: '#7a7a7a',
    muted: '#2e2e2e',
    text: '#f2f2f2',
    soft: '#b0b0b0',
    error: '#ff8a80',
    money: '#8fdcae',
    moneyFill: '#16301f',
    position: '#6aa9ff',
    mapWater: '#14283a',
    mapLand: '#2a2d2b',
    mapAbroad: '#202221',
    mapLine: '#3c403d',
    mapLabel: '#c4c7c2',
  },
  tones: {
    warning: { textColor: '#ffc08f', fill: '#43270f' },
    info: { textColor: '#a6cff7', fill: '#15304a' },
    live: { textColor: '#06210f', fill: '#8fdcae' },
    success: { textColor: '#8fdcae', fill: '#16301f' },
    danger: { textColor: '#ffb0aa', fill: '#4a1917' },
    neutral: { textColor: '#cfd6da', fill: '#33393d' },
  },
}

export const themes = { light, dark }

/** The picture on Welcome, the same in both schemes. */
export const dusk = {
  zenith: '#1d1a3f',
  sky: '#6b2d5c',
  horizon: '#f37022',
  glow: '#ffd08a',
  far: '#7a2f4b',
  near: '#2b1533',
  road: '#17111f',
  paint: '#ffffff',
  shade: '#d9d3e2',
  glass: '#2c2550',
}

export const sizes = { column: 480, bar: 52, control: 55, touch: 44, gutter: 15, controlRadius: 10, cardRadius: 5 }

/** Below this height, optional content is hidden to leave room for the main action. */
export const SHORT_SCREEN = 700

export const typeScale = {
  title: { fontSize: 27, lineHeight: 33, fontWeight: '700', letterSpacing: -0.3 },
  price: { fontSize: 22, lineHeight: 28, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600', textTransform: 'uppercase', letterSpacing: 0.3 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>

/** The centred column that all content sits in. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const

// One store for the whole app. `useColorScheme` keeps a copy in each component, and on the web some miss a change.
const scheme = createStore(Appearance.getColorScheme())
Appearance.addChangeListener(({ colorScheme }) => scheme.set(colorScheme))

export const useTheme = () => (useSyncExternalStore(scheme.subscribe, scheme.get) === 'dark' ? dark : light)

/** Makes a hook that returns a themed style sheet. Sheets are built on first use, to keep start-up fast. */
export const themed = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) => {
  const sheets: { light?: Styles; dark?: Styles } = {}
  const sheetFor = (theme: Theme) => (sheets[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create(build(theme)))
  return function useStyles(): Styles {
    return sheetFor(useTheme())
  }
}
