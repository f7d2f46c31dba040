interface Guard {
  file: string
  text: string
  replacement: string
}

/** Guards that `--without` takes out of the run's own copy of the server, to show that the run notices. */
export const GUARDS = {
  overlap: {
    file: 'backend/migrations/0000_first_release.sql',
    text: 'EXCLUDE USING gist ("car_id" WITH =, tstzrange("start_at", "end_at") WITH &&)',
    replacement: 'CHECK (true)',
  },
  // A movement whose answer was lost is sent again without asking the processor what became of it.
  'look-up': {
    file: 'backend/src/services/payments/movements.ts',
    text: 'await processor.lookUp(instruction)',
    replacement: "instruction.original ? 'absent' : await processor.lookUp(instruction)",
  },
  // A refused payment keeps what it had already held or taken.
  undo: {
    file: 'backend/src/services/payments/attempts.ts',
    text: 'of bookingIdsOf(attempt)',
    replacement: 'of []',
  },
  'mail-retry': {
    file: 'backend/src/jobs/delivery.ts',
    text: 'attempts >= maxAttempts',
    replacement: 'true',
  },
  // A car that opens after its booking has closed is not locked again.
  relock: {
    file: 'backend/src/services/cars/owedLocks.ts',
    text: '!owed || commandInFlight',
    replacement: 'true',
  },
  // A car in maintenance counts as fit for the bookings that it already has.
  withdrawn: {
    file: 'packages/rules/src/carService.ts',
    text: 'car.inMaintenance ||',
    replacement: '',
  },
  // One fix outside the station voids a return.
  'stray-fix': {
    file: 'packages/rules/src/carReports.ts',
    text: 'isOutside(station, lastPosition(car)) && wasOutsideBefore(car, station)',
    replacement: 'isOutside(station, lastPosition(car))',
  },
  'block-rented': {
    file: 'packages/rules/src/starter.ts',
    text: 'use.rented ||',
    replacement: '',
  },
  'block-moving': {
    file: 'packages/rules/src/starter.ts',
    text: '&& !car.motion && !car.speedKmh',
    replacement: '',
  },
  // A gap in the heartbeat is not recorded as an outage.
  outage: {
    file: 'backend/src/services/outages/uptime.ts',
    text: 'gapMs > GAP_MS',
    replacement: 'false',
  },
  // A server takes no notice of a restore.
  pause: {
    file: 'backend/src/services/outages/uptime.ts',
    text: 'await hasRestoreMark(deps)',
    replacement: 'false',
  },
  'invoice-numbers': {
    file: 'backend/src/services/outages/resuming.ts',
    text: 'await skipInvoiceNumbersTo(tx, lastInvoice)',
    replacement: '',
  },
} satisfies Record<string, Guard>

export type GuardName = keyof typeof GUARDS

export const withoutGuards = (names: GuardName[], file: string, source: string) =>
  names
    .filter((name) => GUARDS[name].file === file)
    .reduce((changed, name) => {
      const { text, replacement } = GUARDS[name]
      if (changed.split(text).length !== 2) {
        throw new Error(`The guard ${name} is no longer in ${file} as operations/faults/guards.ts quotes it.`)
      }
      return changed.replace(text, replacement)
    }, source)
