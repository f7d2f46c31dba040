export const helpApi = {}
