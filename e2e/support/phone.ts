import { GEORGETOWN } from '@rental/rules'

export const LAPTOP = { width: 1366, height: 768 }

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  // Far from Guyana, so that a time shown in the phone's own zone fails a test.
  timezoneId: 'Asia/Tokyo',
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: GEORGETOWN.lat, longitude: GEORGETOWN.lng, accuracy: 10 },
}

/** A good fix, `metres` north of a point. */
export const positionNear = ({ lat, lng }, metres = 0) => ({ lat: lat + metres / 111_194.93, lng, accuracyM: 10 })

export const standAt = (page, point, metres = 0, accuracy = 10) => {
  const { lat, lng } = positionNear(point, metres)
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy })
}

/** Opens the app, signed in as `who` or else signed out. */
export const openApp = async (page, who = null) => {
  if (who) {
    await page.goto('/health')
    await page.evaluate(
      (session) => localStorage.setItem('session', session),
      JSON.stringify({ token: who.token, userId: who.id }),
    )
  }
  await page.goto('/')
}

/** Notes in `faults` each uncaught error, and each request for something beyond `url`. */
export const watchPages = async (context, url, faults) => {
  const isOutside = (address) =>
    /^(http|ws)/.test(address.protocol) && address.origin.replace('//localhost:', '//127.0.0.1:') !== url
  context.on('weberror', (thrown) => faults.push(`A page threw ${thrown.error().stack ?? thrown.error()}`))
  context.on(
    'request',
    (request) => isOutside(new URL(request.url())) && faults.push(`A page asked for ${request.url()}`),
  )
  // What the server's policy blocks never becomes a request. Zod's probe for `eval` asks for nothing.
  await context.exposeFunction(
    'reportBlocked',
    (address) => address !== 'eval' && faults.push(`A page was refused ${address}`),
  )
  await context.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) => window.reportBlocked(event.blockedURI)),
  )
}
