/** Runs in the page. Keeps everything that the screen shows, so that no toast is missed on a slow machine. */
const record = () => {
  const visible = (selector) => [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility())
  window.readScreen = () => ({
    text: document.body?.innerText ?? '',
    errors: visible('[role=alert]')
      .map((alert) => alert.innerText.replace(/\s+/g, ' '))
      .filter(Boolean),
    busy: visible('[aria-busy=true]').length > 0,
    place: visible('[data-testid], [role=dialog]')
      .map((each) => each.dataset.testid ?? 'Dialog')
      .filter((name) => /^[A-Z]/.test(name))
      .join(' > '),
  })
  window.screens = []
  new MutationObserver(() => window.screens.push(window.readScreen())).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  })
}

/** Records from now on, and after each restart. */
export const recordScreens = (page) => Promise.all([page.evaluate(record), page.context().addInitScript(record)])

/** What the screen has shown since the last call. The last item is what it shows now. */
export const takeScreens = (page) => page.evaluate(() => [...window.screens.splice(0), window.readScreen()])

const NOT_KNOWN =
  /No answer yet|Checking your payment|Checking that|We are still checking|not sent yet|It uploads when|Waiting to upload|Uploading/

/** A list that could not be refreshed says so with its own Retry link. That claims nothing about a write. */
const FAILED_READ = /could not reach the server.* Retry$/

/** Errors, and the two warnings that say that a car was not opened or locked. */
export const failuresOn = ({ errors, text }) => [
  ...errors.filter((error) => !FAILED_READ.test(error)),
  ...(text.match(/Your tap did not reach us|Car did not respond/g) ?? []),
]

/** These name a write without saying that it was done. */
const NAMING_LINES = /^(No answer yet|Not done): .*/gm

export const shows = (done, text) => Boolean(done?.test(text.replace(NAMING_LINES, '')))

/** The toast for an answer that was overdue. */
export const saysDoneByName = ({ text }) => /^Done: /m.test(text)

export const saysNotKnown = ({ busy, text }) => busy || NOT_KNOWN.test(text)
