import { account } from './account'
import { admin } from './admin'
import { booking } from './booking'
import { claims } from './claims'
import { fleet } from './fleet'
import { invoices } from './invoices'
import { office } from './office'
import { rental } from './rental'

/**
 * A scenario is named after its write, with a comma and more words where a write has several. Its steps take `page`,
 * `demo` and whatever `given` answered.
 *
 * - `given` prepares the data over HTTP, and opens the app.
 * - `open` goes to the screen that shows how things stand. It runs again after a restart, unless there is a `reopen`.
 * - `reach` goes on from there, and answers the control that makes the write.
 * - `count` asks the server how often it has been done, or whether.
 * - `done` matches a screen that says so. It is left out where the screen moves on at the tap.
 * - `silent`: no screen need say that it is waiting.
 * - `bank` is what the bank does for it.
 * - `alsoSends` are the other writes that the same tap may make.
 * - `kept`: the phone promises to deliver it, whatever happens.
 * - `untoldAfterRestart`: a restarted app need not tell the outcome, as when it has no account to ask with.
 * - `asksAbout` is for a write that a restarted app makes, and names the one whose answer it had lost.
 * - `core`: the short run always has it.
 */
export const SCENARIOS = Object.entries({
  ...account,
  ...booking,
  ...rental,
  ...invoices,
  ...office,
  ...claims,
  ...admin,
  ...fleet,
}).map(([name, scenario]) => ({ name, write: name.split(',')[0], ...scenario }))
