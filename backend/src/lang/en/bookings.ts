export const refusals = {
  own_overlap:
    'You already have the %{model} from %{start} to %{end}, and can have one car at a time. Change that booking, or choose other times.',
  extend_instead:
    'You already have this car from %{start} to %{end}. Make that booking longer instead, so that you need not hand the car back in between.',
}

export const texts = {
  ownOverdue: 'The %{model} that you have was due back on %{end}. Return it before you book another car.',
  termsChanged: 'The terms have changed since you saw them. Nothing was charged.',
  endPassed: 'The end must be later than now.',
  cannotChange: 'A booking can be changed only until its check-in begins or the time to pick up the car has passed.',
  alteredMeanwhile:
    'Your booking was altered while you were paying, so this change was not made. Anything taken for it is being given back.',
  lateTooOften: 'The start has been moved by an hour twice already. Change the booking to the times that you need.',
  cannotReplace: 'Another car at the same price is offered only while your own cannot serve this booking.',
  onlyConfirmedMoves: 'Only a booking that has not begun can be moved.',
  justMoved: 'This booking has just been given another car, so nothing was done. Look at it and try again.',
  chooseAnotherCar: 'Choose another car.',
  notRefunded: 'Not refunded after a late change',
  noShow: 'The car was not picked up in time. You paid %{paid}: the fee is %{fee}, and %{refund} is refunded.',
  returnedLate: 'The car was due back on %{due}, and was returned on %{returned}.',
  wasFree: 'We have made this rental free.',
  lateButFree: 'The car was due back at %{time}. It costs you nothing, but please bring it back or call us.',
  notArrived: {
    title: 'Are you running late?',
    body: 'Start check-in at the car before %{time}, or the booking ends with a fee of %{fee}.',
    offer: `Tap "I'm running late" to move the start by an hour.`,
  },
  changed: {
    subject: 'Booking changed: %{model}, %{start}',
    heading: 'Your booking is changed',
    charged: 'The change cost %{amount} more, which we have charged to your card.',
    samePrice: 'Nothing was charged or refunded for the change.',
  },
  moved: {
    title: 'Your booking has a different car',
    push: 'It is now the %{model}, %{plate}, at %{station}. The price is the same.',
    staff:
      'The car that you booked cannot be ready for you, so we have moved your booking to another. The times and the price are the same.',
    renter:
      "You have taken another car, for the same times and price. Check in at it afresh. Any time that you add later is at this car's rates.",
    mayCancel: 'If it does not suit you, cancel in the app at any time before you unlock it, for a full refund.',
  },
  carNews: {
    withdrawn: {
      title: 'Your car is not available',
      subject: 'Your %{model} is not available',
      body: 'We are sorry: we have had to withdraw the %{model} that you booked for %{time}.',
    },
    away: {
      title: 'Your car is not available',
      subject: 'Your %{model} is not available',
      body: 'We are sorry: the %{model} that you booked for %{time} may not be at its station.',
    },
    overdue: {
      title: 'Your car is running late',
      subject: 'Your %{model} is running late',
      body: 'The previous renter is late with the %{model} that you booked for %{time}. We will tell you when it is back.',
    },
    not_back: {
      title: 'Your car is not back',
      subject: 'Your %{model} is not back',
      body: 'We are sorry: the previous renter still has the %{model}. We will tell you when it is back.',
    },
    back: {
      title: 'Your car is back',
      subject: 'Your %{model} is back',
      body: 'The %{model} is at its station, so your booking for %{time} can go ahead.',
    },
    restored: {
      title: 'Your car is available again',
      subject: 'Your %{model} is available again',
      body: 'The %{model} is in service again, so your booking for %{time} can go ahead.',
    },
    choices: 'In the app you can take another car at the same price, or cancel for a full refund.',
    deadline: 'Pick it up by %{deadline}.',
    stillExcused: 'You can still cancel for a full refund.',
  },
  waitingAlert: {
    overdue: '%{plate} is overdue, and is booked again for %{time}. Consider moving that booking to another car.',
    not_back: '%{plate} is not back, and its next booking has started. Consider moving that booking to another car.',
  },
}
