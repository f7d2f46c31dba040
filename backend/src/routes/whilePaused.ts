import { api, repeatSafety, type Endpoint } from '@rental/contract'

const WRITES_THAT_GO_ON = new Set<Endpoint>([
  // Getting into the app.
  api.signIn,
  api.signOut,
  api.requestResetCode,
  api.resetPassword,
  api.changePassword,
  api.addInstall,
  api.addPushToken,
  api.settleKey,
  // At the car.
  api.uploadPhoto,
  api.startCheckIn,
  api.inspect,
  api.correctInspection,
  api.sendCommand,
  api.endRental,
  api.resumeRental,
  api.askForHelp,
  api.addHelpPhotos,
  api.staffCommand,
  api.carCommand,
])

/** After a restore, a write is refused unless it is listed here. So a new one waits without being told to. */
export const worksWhilePaused = (endpoint: Endpoint) =>
  repeatSafety(endpoint) === 'read' || WRITES_THAT_GO_ON.has(endpoint)
