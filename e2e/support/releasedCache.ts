/** The queries that the first release kept on a phone, made from what its server answered. */
export const releasedCache = ({ answers }, userId) => {
  const answersTo = (pattern) => answers.filter(({ path }) => pattern.test(path)).map(({ answer }) => answer)
  const bookings = answersTo(/^\/bookings$/).flatMap(({ items }) => items)
  const past = bookings.filter(({ status }) => status === 'completed')
  const [{ items: stations }] = answersTo(/^\/stations$/)
  const queries = [
    [['me'], { ...answersTo(/^\/me$/)[0], id: userId }],
    [['operator'], { name: 'Car Rental', supportPhone: '+5926000000', holdDays: 7, keyHint: 'Under the visor.' }],
    [['bookings', 'open'], bookings.filter((booking) => !past.includes(booking))],
    [['bookings', 'past'], { pages: [{ items: past, next: null }], pageParams: [null] }],
    ...bookings.map((booking) => [['bookings', 'one', booking.id], booking]),
    [['catalog', 'stations'], stations],
    [['catalog', 'cars', stations[0].id], { free: answersTo(/\/cars\?/)[0].items, taken: [] }],
    [['admin', 'stations'], stations],
    [['condition', past[0].id], answersTo(/\/condition$/)[0]],
    [['receipts', past[0].id], answersTo(/\/receipt$/)[0]],
  ]
  return JSON.stringify({
    buster: `1:${userId}`,
    timestamp: 1,
    clientState: {
      mutations: [],
      queries: queries.map(([queryKey, data]) => ({
        queryKey,
        queryHash: JSON.stringify(queryKey),
        meta: { persist: true },
        state: { data, dataUpdatedAt: 1, status: 'success', fetchStatus: 'idle', error: null },
      })),
    },
  })
}
