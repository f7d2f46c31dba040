export const refusals = {
  paused:
    'Bookings and payments are paused while we recover from a fault. Cars still lock and unlock, and you are not charged for the wait. Please try again later.',
}

export const texts = {
  alert:
    'The backup of %{time} was restored, and what happened after it is lost. Doors work. Nothing is sold, closed, refunded or invoiced until "car-rental resume" is run on the server.',
  moved: {
    title: 'You have more time',
    body: 'We are sorry that our service was down. %{deadline}',
    check_in: 'You can now start check-in until %{time}.',
    unlock: 'You can now unlock the car until %{time}.',
    return: 'There is now no late fee until %{time}.',
  },
}
