import { systemChromium } from '../../scripts/browser.js'

export const launchOptions = {
  executablePath: systemChromium(),
  // The full browser: the headless shell has no camera permission to grant or deny.
  channel: 'chromium',
  args: ['--use-fake-device-for-media-stream', '--disable-quic'],
}
