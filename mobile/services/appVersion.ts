import { isOlderVersion } from '@rental/contract/endpoint'
import { APP_VERSION } from '@/device/appUpdate'
import { createStore } from '@/utils/store'

export const updateNeeded = createStore(false)

export const noteMinimumVersion = (minimum: string | null) => updateNeeded.set(isOlderVersion(APP_VERSION, minimum))
