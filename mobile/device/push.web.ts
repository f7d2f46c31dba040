import type * as onPhone from './push'

// Expo's push relay serves phones only.
export const pushToken: typeof onPhone.pushToken = async () => null

export const listenForPushes: typeof onPhone.listenForPushes = () => () => {}
