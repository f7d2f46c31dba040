import type { ExpoConfig } from 'expo/config'

export default {
  name: 'Car Rental',
  slug: 'car-rental',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
} satisfies ExpoConfig
