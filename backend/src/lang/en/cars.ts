export const refusals = {}

export const texts = {
  starterNotLifted: 'The car did not confirm in time that its starter block was lifted.',
  noCommandText: 'No text is set for this command.',
  theft: {
    powerCut: 'The tracker of %{plate} has lost its power. It may have been disconnected.',
    tow: '%{plate} is being towed.',
    driven: '%{plate} is being driven with no rental.',
    away: '%{plate} is away from its station with no rental.',
    lastSeen: 'It was last seen %{distance} from the station, at %{lat}, %{lng}.',
    offSale: 'Until it is back, it cannot be booked for the next 24 hours.',
  },
  alerts: {
    overdue: '%{plate} is overdue. It was due back on %{time}.',
    inDoubt:
      'The odometer figures of %{plate} are hard to believe. %{figures} Check the dashboard photos and complete the booking. The car is free for its next renter.',
    disputed: "%{plate} was billed by its own odometer, which disagrees with the renter's figures. %{figures}",
    figures: 'Typed: %{typedStart} to %{typedEnd}. From the car: %{carStart} to %{carEnd}.',
    km: '%{km} km',
    noFigure: 'no figure',
  },
  inDoubt: {
    title: 'We are checking the odometer',
    body: 'The car is returned and locked. Our staff will confirm the distance before anything more is charged.',
  },
  disputed: {
    title: "The car's own odometer counts",
    body: "The car recorded %{billed} km, and the figures that you typed come to %{typed} km. Your bill follows the car's. If you think that it is wrong, call support.",
  },
}
