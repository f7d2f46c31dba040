export const refusals = {}

export const texts = {
  photoUnusable: 'This photo is not one that you uploaded, or it is already in use. Take it again.',
}
