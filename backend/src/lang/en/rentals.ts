export const refusals = {
  too_early: 'Check-in opens at %{time}.',
  car_not_back:
    'The previous renter has not brought the car back. You can wait for it, take another car, or cancel for a full refund.',
  car_withdrawn:
    'Our staff have withdrawn this car, so it will not open. You can take another car, or cancel for a full refund.',
  end_taken_back: 'That End rental was taken back, or the car left the station after it. End the rental again.',
  too_far: 'You are %{distance} from the car. Come within 150 m of it.',
  poor_accuracy:
    'Your phone cannot tell closely enough where you are. Step into the open, wait a moment and try again.',
  outside_station:
    'You or the car are %{distance} from the station. Park at the station, stay with the car and try again.',
  check_in_incomplete: 'Finish check-in before you unlock the car.',
  deposit_needed: 'The deposit is not held yet. Approve it from your booking, then unlock the car.',
  too_late:
    'The condition report closed 15 minutes after you first unlocked the car. Call support to report anything else.',
}

export const texts = {
  carNotBackYet:
    'The previous renter still has the car. If it is not back by %{time}, you can take another car or cancel for a full refund.',
  carAway: 'This car is not at its station. You can take another car, or cancel for a full refund.',
  tooLateToResume: 'Your check-out is confirmed, so the rental cannot go on. Lock the car to finish.',
  carRentedToAnother: 'Another renter has this car.',
  neverStarted: 'We could not get you into the car, so your booking was cancelled and costs you nothing.',
  automatic: 'Automatic',
  tooLateToSend: 'The server was too slow to send the command in time.',
  unexpectedReply: 'The car answered: %{text}',
  notFromTraccar: 'This is not as Traccar forwards it. Set forward.type and event.forward.type to json.',
  traccar: {
    unreachable: 'Traccar gave no usable answer in time.',
    offline: 'The tracker is not connected to Traccar.',
    refused: "Traccar answered %{status}. Check its token, which expires, and its user's rights.",
    queued: 'Traccar queued the command.',
    tooOld: 'Traccar %{version} would queue the command. Version 6.7 or later is needed.',
    unknownDevice: "Traccar does not know the car's device id, or its user is not linked to that device.",
  },
  stage: {
    confirmed: 'Your rental has not started. Check in and unlock the car first.',
    active: 'Your rental is already under way.',
    over: 'The time to pick up this car has passed.',
    cancelled: 'This booking was cancelled.',
    no_show: 'This booking closed because the car was not picked up in time.',
    completed: 'This rental has ended.',
  },
  push: {
    checkInOpen: {
      title: 'Check-in is open',
      body: 'Your %{model}, %{plate}, is ready. Start check-in at the car before %{time}.',
    },
    openedLate: {
      title: 'The car is unlocked',
      body: 'It answered late, and is open now. If you have walked away, go back and lock it, or call support.',
    },
    checkInAgain: {
      title: 'Another renter has your car for now',
      body: 'Check in again once it is back, so that nothing of theirs is put down to you. Or cancel for a full refund.',
    },
    lockedAgain: {
      title: 'We are locking the car again',
      body: 'An earlier unlock reached it after it was asked to lock.',
    },
    ending: {
      title: 'Your rental ends soon',
      body: 'Bring the car back by %{time}, or extend your rental in the app.',
    },
    late: {
      title: 'Your rental is overdue',
      body: 'The car was due back at %{time}. Each hour that starts costs %{fee}.',
    },
    voided: {
      title: 'Your rental is running again',
      body: 'The car left the station. Bring it back and end the rental again.',
    },
    unfinished: {
      title: 'Finish your check-out',
      body: 'Send the photos and lock the %{model} to complete your rental.',
    },
  },
  alerts: {
    failed: {
      unlock: '%{plate} has failed to unlock more than once. %{why}',
      lock: '%{plate} has failed to lock more than once, and may be open. %{why}',
    },
    noReply: 'The car did not answer.',
    queued: 'The tracking server queued a command to %{action} %{plate}, and may send it at any time. Remove it there.',
    openedLate: '%{plate} opened when no renter was entitled to it. It is being locked again; check the car.',
    silentReturn:
      "%{plate} is silent, so its return was judged by the renter's phone alone. Check that it is at its station.",
    lastHeard: 'It was last heard %{distance} from there.',
    unfinished: {
      noInspection: 'The rental of %{plate} ended over 30 minutes ago, and its check-out photos have not arrived.',
      notLocked: 'The rental of %{plate} ended over 30 minutes ago, and the car has not been locked.',
    },
  },
}
