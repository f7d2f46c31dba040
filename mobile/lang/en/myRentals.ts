export const myRentals = {
  rentals: {
    active: 'Active',
    upcoming: 'Upcoming',
    past: 'Past',
    from: 'From',
    until: 'Until',
    emptyTitle: 'No rentals yet',
    emptyAdvice: 'Pick a station on the map, and your booking will show here.',
    suspendedTitle: 'Your account is suspended',
    suspended: 'You can finish an active rental, but you cannot book another. Call support to talk about it.',
  },
  receipt: {
    title: 'Receipt',
    number: 'Number',
    date: 'Date',
    billedTo: 'Billed to',
    noName: 'Deleted account',
    vatNumber: 'VAT number %{number}',
    booking: 'Booking details',
    condition: 'Photos and condition',
  },
}
