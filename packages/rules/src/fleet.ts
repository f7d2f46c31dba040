export const FLEET_GROUPS = ['out', 'free', 'offRoad'] as const

/** What a car is doing now. The first that applies counts. */
export const FLEET_STATES = [
  'overdue',
  'rented',
  'missing',
  'maintenance',
  'blocked',
  'with_staff',
  'no_papers',
  'station_closed',
  'awaiting_renter',
  'free',
] as const

export type FleetGroup = (typeof FLEET_GROUPS)[number]
export type FleetState = (typeof FLEET_STATES)[number]

export const fleetGroupOf = (state: FleetState): FleetGroup => {
  if (state === 'free') {
    return 'free'
  }
  return state === 'overdue' || state === 'rented' || state === 'awaiting_renter' ? 'out' : 'offRoad'
}

export const MAX_BLOCK_DAYS = 366
export const MAX_CALENDAR_DAYS = 14

export const MAX_SHEET_ROWS = 5000
export const MAX_SHEET_BYTES = 5 * 1024 * 1024
