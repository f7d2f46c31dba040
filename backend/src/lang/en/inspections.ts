import { carPartNames } from '@rental/contract'

export const refusals = {
  car_changed: 'Your booking has moved to another car, so nothing was recorded for this one. Check in at the new car.',
}

export const texts = {
  startCheckIn: 'Start check-in at the car first.',
  checkedIn: 'Check-in is already complete. You can add to it from the condition report.',
  endRental: 'End the rental at the station first.',
  checkedOut: 'Check-out is already recorded. Lock the car to finish.',
  nothingToCorrect: 'Complete check-in first.',
  emptyCorrection: 'Give a fuel level, an odometer figure or a damage mark.',
  tooManyCorrections: 'A report takes at most %{most} corrections. Call support to add more.',
  below_start: 'That is below the %{start} km at check-in. Check the odometer again.',
  too_high: 'That would be %{km} km since check-in at %{start} km. Check the odometer again.',
  outdated: 'A later version of this report has already arrived.',
  help: {
    noteNeeded: { other: 'Say what is wrong.', left_item: 'Say what you left, and where in the car.' },
    tooManyReports: 'A booking takes at most %{most} reports. Call support.',
    tooManyPhotos: 'A report takes at most %{most} photos.',
    alerts: {
      breakdown: '%{plate} has broken down. Read the report and call the renter.',
      accident: '%{plate} has been in an accident. Read the report and call the renter now.',
      other: 'The renter of %{plate} needs help. Read the report and call them.',
      left_item: 'A renter left something in %{plate}. Call them, and unlock the car when they are beside it.',
    },
  },
  report: {
    first: {
      subject: 'Condition report for your %{model}, %{plate}',
      opening:
        'This is the %{model}, %{plate}, as you found it. Keep this email: it shows what was there before you drove.',
    },
    corrected: {
      subject: 'Corrected condition report for your %{model}, %{plate}',
      opening:
        'Your correction has been added to the report for the %{model}, %{plate}. The earlier photos are in the first email.',
    },
    heading: 'Condition report',
    checkedIn: 'Checked in',
    fuel: 'Fuel',
    odometer: 'Odometer',
    km: '%{km} km',
    closeUp: 'Close-up: %{part}',
    marked: 'Damage you marked',
    earlier: 'Earlier damage',
    none: 'None',
    afterword:
      'Until 15 minutes after you first unlock the car, you can correct the fuel and odometer and add damage in the app.',
  },
  shots: { front: 'Front', right: 'Right side', rear: 'Rear', left: 'Left side', dashboard: 'Dashboard' },
  parts: carPartNames,
}
