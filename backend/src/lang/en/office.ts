export const refusals = {
  duplicate: 'That is already in use.',
  in_use: {
    one: 'This station still has a car. Move or remove it first, or switch the station off.',
    other: 'This station still has %{count} cars. Move or remove them first, or switch the station off.',
  },
}

export const texts = {
  duplicate: {
    plate: 'Another car has this plate.',
    deviceId: 'Another car has this tracker.',
    date: 'This date is already a holiday.',
  },
  unknownStation: 'Choose a station from the list.',
  kmPackNeedsKm: 'Say how many kilometres one pack adds.',
  onlyKmPacksHaveKm: 'Only a km pack adds kilometres. Leave this empty.',

  notUnderWay: 'This is only for a rental that is under way. Cancel one that has not begun.',
  changedMeanwhile: 'The booking has changed since you opened it, so nothing was done. Look at it again.',
  chargeChanged: 'The charge is now %{amount}, so nothing was done. Check it and confirm again.',
  unlockWithdrawn: 'This car was taken out of service. Put it back in service, or move the booking to another car.',
  unlockOutsideBooking: 'The car can be unlocked from 15 minutes before the booking starts.',
  unlockNeedsDeposit: 'No deposit is held. Ask the renter to approve the hold in the app first.',
  cannotSuspendSelf: 'You cannot suspend your own account.',
  alreadySuspended: 'This account is already suspended.',
  notSuspended: 'This account is not suspended.',

  people: {
    sameEmail: 'The account has this address already.',
    staffChangeOwnEmail: 'Staff change their own email address, under Profile.',
    emailHasAccount: 'An account has this email address already. Use another one for work.',
    cannotRemoveSelf: 'You cannot remove yourself. Ask another fleet manager.',
    notStaff: 'This person is not on the staff.',
    addedAs: { agent: 'As an agent.', fleet: 'As a fleet manager.' },
  },
  reviewPush: {
    signUp: 'A new sign-up to review',
    renewal: 'A renewed licence to review',
    body: 'An answer was promised by %{time}.',
  },

  cancelled: {
    title: 'Your booking was cancelled',
    byStaff: 'We had to cancel your booking, and are refunding it in full. We are sorry.',
    bySuspension: 'Your account is suspended, so we have cancelled this booking and are refunding it in full.',
  },
  waived: {
    title: 'This rental is now free',
    body: 'Bring the car back and check out as usual. Then everything that you paid is refunded.',
  },
  moved: {
    subject: 'Your booking has a different car',
    push: 'It is now the %{car}, at %{station}. The price is the same.',
    why: 'The car that you booked cannot be ready for you, so we have moved your booking to another. The times and the price are the same.',
    mayCancel: 'If it does not suit you, cancel in the app at any time before you unlock it, for a full refund.',
    car: 'Car',
    station: 'Station',
    start: 'Start',
  },
  suspended: {
    subject: 'Your account is suspended',
    body: 'You cannot make new bookings. A rental that is under way can still be finished in the app. Call us to talk it over.',
  },
  reinstated: {
    subject: 'Your account is open again',
    body: 'We have lifted the suspension of your account.',
  },
  attention: {
    renter_waiting: 'The renter of %{plate} from %{time} may be waiting for a car that did not open or is not there.',
    ofAccount: '%{event} The account: %{name}, %{email}.',
    car_overdue: '%{plate} was due back on %{time}.',
    car_withdrawn:
      '%{plate} is booked from %{time}, but is out of service or at another station. Move or cancel the booking.',
    car_away: '%{plate} is booked from %{time}, but has left its station with no rental. Move or cancel the booking.',
    balance_due: '%{amount} is due on the rental of %{plate} from %{time}.',
    reviews_overdue: { one: '1 review is past its target.', other: '%{count} reviews are past their target.' },
    cars_silent: {
      one: '%{plates} has not reported for 10 minutes.',
      other: '%{count} cars have not reported for 10 minutes: %{plates}',
    },
    car_open: '%{plate} is unlocked, and nobody is renting it.',
    undelivered: { one: '1 message could not be delivered.', other: '%{count} messages could not be delivered.' },
    no_holidays: 'No holidays are entered for %{year}, so review targets count them as working days.',
  },
  csv: {
    time: 'Guyana time',
    kind: 'Kind',
    purpose: 'Purpose',
    amount: 'Amount (GYD)',
    state: 'State',
    invoice: 'Invoice',
    renter: 'Renter',
    plate: 'Plate',
    booking: 'Booking',
    movement: 'Processor reference',
    message: 'Processor message',
    verdict: '3-D Secure',
    backwards: 'The last date must not be before the first.',
  },
}
