export const renter = {}
