export const unsent = {}
