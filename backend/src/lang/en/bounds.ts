export const refusals = {
  busy: 'We are very busy just now. Try again in a moment.',
}

export const texts = {
  tooManyAtOnce: 'Too many of your requests are under way. Try again in a moment.',
}
