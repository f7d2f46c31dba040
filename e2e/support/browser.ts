import { systemChromium, systemHeadlessShell } from '../../scripts/browser.js'

export const launchOptions = {
  executablePath: systemChromium(),
  // The full browser: the headless shell has no camera permission to grant or deny.
  channel: 'chromium',
  args: ['--use-fake-device-for-media-stream', '--disable-quic'],
}

// Chromium renders its address bar's popups for every new context, even headless. That is a third of its work here.
const ADDRESS_BAR_POPUPS = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup']

// Chromium reads only the last --disable-features, so ours must repeat those of Playwright's that matter here.
const DISABLED_BY_PLAYWRIGHT = [
  // These change how pages load and close.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  // These use the network.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
]

export const quickLaunchOptions = {
  ...launchOptions,
  args: [...launchOptions.args, `--disable-features=${[...ADDRESS_BAR_POPUPS, ...DISABLED_BY_PLAYWRIGHT].join()}`],
}

const headlessShell = systemHeadlessShell()

/** A third cheaper than the full browser, where it is installed. It always allows the camera. */
export const headlessShellOptions = headlessShell && {
  executablePath: headlessShell,
  args: [
    ...launchOptions.args,
    '--use-fake-ui-for-media-stream',
    // A test's page closes too soon to gain from optimised JavaScript.
    '--js-flags=--no-turbofan --no-maglev',
  ],
}
