import type { Booking, Inspection, Me, Station } from '@rental/contract'
import { isOpen } from '@rental/rules/bookingState'
import { NO_ODOMETERS } from '@rental/rules/odometer'
import type { InfiniteData } from '@tanstack/react-query'
import type { PersistedClient } from '@tanstack/react-query-persist-client'

// An app can be updated mid-rental and next opened with no signal, so what an earlier release saved is kept. Each
// field that was added since gets the nearest value that the phone can tell, until the answer is fetched again.

const withDefaults = <Answer>(saved: Answer, defaults: Partial<Answer>): Answer => ({ ...defaults, ...saved })

// `emailConfirmed` stays unset: either value could be untrue, and the screens then say nothing of it.
const upgradeMe = (me: Me) => withDefaults(me, { unpaidClaims: [], pendingEmail: null })

const upgradeStation = (station: Station) => withDefaults(station, { bayNote: null })

const upgradeCarState = (state: Booking['carState']) =>
  state &&
  withDefaults(state, {
    positionAt: null,
    odometerAt: null,
    odometerLeftOut: false,
    fuelAt: null,
    reportedAt: null,
    lockedBy: null,
  })

const upgradeBooking = (booking: Booking, keyHint: string | null): Booking => {
  const { quotedTotal, finalTotal, balanceDue } = booking
  const kept = (finalTotal ?? quotedTotal) - balanceDue
  return withDefaults(
    { ...booking, station: upgradeStation(booking.station), carState: upgradeCarState(booking.carState) },
    {
      termsVersion: null,
      paidTotal: Math.max(quotedTotal, kept),
      refundedTotal: Math.max(quotedTotal - kept, 0),
      waived: false,
      freeCancellationOver: false,
      timesLate: 0,
      outages: [],
      unlockFailed: false,
      carReplaced: false,
      returnsUndone: 0,
      odometers: { ...NO_ODOMETERS, carStart: booking.kmStart, carEnd: booking.kmEnd },
      keyHint: isOpen(booking.status) ? keyHint : null,
      carProblem: null,
    },
  )
}

const upgradeInspection = (inspection: Inspection | null) =>
  inspection &&
  withDefaults(inspection, { damageAsked: inspection.phase === 'check_in' || inspection.damages.length > 0 })

/** By the start of the query's key. */
const upgradesWith = (keyHint: string | null): Record<string, (saved: never) => unknown> => {
  const upgradeBookings = (bookings: Booking[]) => bookings.map((booking) => upgradeBooking(booking, keyHint))
  const upgradeStations = (stations: Station[]) => stations.map(upgradeStation)
  return {
    me: upgradeMe,
    // `claimPrices` stays unset. An order made without them is refused, and Pay then shows them as new terms.
    operator: (operator: object) => withDefaults(operator, { paused: false }),
    'bookings/one': (booking: Booking) => upgradeBooking(booking, keyHint),
    'bookings/open': upgradeBookings,
    'bookings/past': (list: InfiniteData<{ items: Booking[] }>) => ({
      ...list,
      pages: list.pages.map((page) => ({ ...page, items: upgradeBookings(page.items) })),
    }),
    'catalog/stations': upgradeStations,
    'admin/stations': upgradeStations,
    condition: (report: Record<'checkIn' | 'checkOut', Inspection | null>) => ({
      ...report,
      checkIn: upgradeInspection(report.checkIn),
      checkOut: upgradeInspection(report.checkOut),
    }),
  }
}

/** Reads the saved queries, whichever release wrote them. */
export const readSavedAnswers = (text: string) => {
  const saved: PersistedClient = JSON.parse(text)
  const { queries } = saved.clientState
  // The key hint used to come with the operator's details.
  const operator = queries.find(({ queryKey }) => queryKey[0] === 'operator')?.state.data as
    { keyHint?: string } | undefined
  const upgrades = upgradesWith(operator?.keyHint ?? null)
  for (const { queryKey, state } of queries) {
    const upgrade = upgrades[queryKey.slice(0, 2).join('/')] ?? upgrades[String(queryKey[0])]
    if (upgrade) {
      state.data = upgrade(state.data as never)
    }
  }
  return saved
}
