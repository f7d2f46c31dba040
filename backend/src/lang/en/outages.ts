export const refusals = {
  paused:
    'Bookings and payments are paused while we recover from a fault. Cars still lock and unlock, and you are not charged for the wait. Please try again later.',
}

export const texts = {
  alert:
    'The backup of %{time} was restored, and what happened after it is lost. Doors work. Nothing is sold, closed, refunded or invoiced until "car-rental resume" is run on the server.',
  moreTime: 'You have more time',
  pick_up_moved: 'We are sorry that our service was down. It works again, and you can pick the car up until %{time}.',
  return_moved: 'We are sorry that our service was down. It works again, and there is no late fee until %{time}.',
  needlessExtension: 'As our service was down, there is no late fee until %{time}. Choose an end after that.',
}
