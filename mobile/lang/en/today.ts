export const today = {
  title: 'Today',
  reviews: { one: 'review waiting', other: 'reviews waiting' },
  cars: {
    out: { one: 'car out', other: 'cars out' },
    free: { one: 'car free', other: 'cars free' },
    offRoad: { one: 'car off the road', other: 'cars off the road' },
  },
  pickUps: { title: 'Pick-ups due (%{total})', none: 'No pick-up is due in the next 24 hours.' },
  returns: { title: 'Returns due (%{total})', none: 'No return is due in the next 24 hours.' },
  due: 'Due',
  late: '%{span} late',
}
