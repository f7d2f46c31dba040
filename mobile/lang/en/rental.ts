export const rental = {}
