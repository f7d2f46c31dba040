export const changesApi = {}
