export const INVARIANTS = [
  'no overlap',
  'no money without a booking',
  'no booking without money',
  'every ledger balanced',
  'the books equal the takings',
  'no damage charged unasked',
  'no hold left on a closed booking',
  'no lost email',
  'no unlock outside a rental',
  'no car left open',
  'no fee for a failure of ours',
  'no deadline passed in an outage',
  'a restore loses no money and repeats no invoice',
  'no block on a moving or rented car',
  'no unexplained error',
  'nothing stuck',
] as const

export type Invariant = (typeof INVARIANTS)[number]

/** A run goes on until each of these has happened. If one never does, it has proved nothing about it, and fails. */
export const REQUIRED = [
  'accounts validated',
  'bookings',
  'bookings refused as the car was taken',
  'bookings with a 3-D Secure challenge',
  'bookings on an account that demands 3-D Secure',
  'payments voided after an unclear answer',
  'prices given back as the deposit was not held',
  'challenges failed',
  'reservations lapsed',
  'cards declined',
  'payments polled after a lost answer',
  'changes paid for',
  'changes refunded',
  'changes refused',
  'starts moved for a renter running late',
  'free cancellations',
  'late cancellations',
  'no-shows',
  'rentals driven and returned',
  'extensions',
  'charges at return',
  'deposits held later',
  'claims raised',
  'claims disputed',
  'damage claims paid',
  'claims charged to the saved card',
  'claims refunded',
  'bookings closed while their car was withdrawn',
  'cars towed away',
  'other cars taken',
  'odometers lost',
  'odometers settled by staff',
  'stray fixes after End rental',
  'starters blocked',
  'rentals of a car that had been blocked',
  'emails received',
  'pushes received',
  'servers killed',
  'database restarts',
  'outages of both servers',
  'outages of the database',
  'database failovers',
  'times that the photo store was full',
  'restores',
  'emails that met no mail server',
  'processor calls lost before acting',
  'processor answers lost after acting',
  'processor calls acted on after the time-out',
  'processor look-ups lost',
  'acks late',
  'acks twice',
  'acks never, though the car obeyed',
  'commands to an offline car',
] as const

/** Too rare for a short run to depend on. */
const ALSO_COUNTED = [
  'deposits approved in the app',
  'balances paid',
  'renters who found the car not back',
  'renters who gave up at the car',
  'cars that opened outside a rental and were locked again',
  'emails received twice under one Message-ID',
  'deadlines that an outage touched',
  'photos that the full store refused',
  'seconds that the slowest failover took',
  'answers that the server was busy',
  'waits for the database that ran out',
  'requests that got no answer',
  'answers of 500 while the database was down',
] as const

export type Counted = (typeof REQUIRED)[number] | (typeof ALSO_COUNTED)[number]

export const createFindings = () => {
  const counts = Object.fromEntries([...REQUIRED, ...ALSO_COUNTED].map((name) => [name, 0])) as Record<Counted, number>
  const violations: { invariant: Invariant; detail: string }[] = []
  return {
    counts,
    violations,
    count: (name: Counted, times = 1) => void (counts[name] += times),
    /** Keeps the highest figure. */
    record: (name: Counted, figure: number) => void (counts[name] = Math.max(counts[name], figure)),
    violate: (invariant: Invariant, detail: string) => void violations.push({ invariant, detail }),
  }
}

export type Findings = ReturnType<typeof createFindings>

/** What is required, and none of these findings has counted. */
export const unmetIn = (...findings: Findings[]) =>
  REQUIRED.filter((name) => findings.every(({ counts }) => counts[name] === 0))
