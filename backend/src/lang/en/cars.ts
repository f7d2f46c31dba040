export const refusals = {}

export const texts = {}
