export const refusals = {
  invalid: 'Check what you entered.',
  signed_out: 'Sign in to continue.',
  forbidden: 'Your account cannot do this.',
  not_found: 'We could not find that.',
  too_large: 'That is too large to send.',
  too_many: 'Too many requests. Wait a minute and try again.',
  server_error: 'Something went wrong on our side. Try again in a moment.',
  wrong_state: 'That cannot be done at this stage.',
  in_progress: 'Your payment is still being processed. Try again in a moment.',
  request_expired: 'That request took too long to reach us, so nothing was done. Try again.',
  command_in_flight: 'The car is answering another request. Try again in a few seconds.',
  open_bookings: 'You have a booking that is confirmed or under way. Finish or cancel it first.',
  balance_due: 'You have a balance due. Pay it in your profile first.',
  car_unavailable: 'car no longer available',
}

export const texts = {
  badCursor: 'This cursor did not come from this list.',
  badRequest: 'The request could not be read. Send JSON in UTF-8.',
  bodyTooLarge: 'A request can be at most %{kilobytes} KB.',
  idempotencyKey: 'Send an Idempotency-Key header of up to 200 letters, digits or punctuation marks.',
  photoMissing: 'Send one photo as the multipart field "file".',
  photoTooLarge: 'A photo can be at most %{megabytes} MB.',
  staffAlert: 'Needs attention',
  period: {
    too_soon: 'The start must be at least 15 minutes from now.',
    too_far_ahead: 'The start can be at most 180 days from now.',
    end_before_start: 'The end must be after the start.',
    too_long: 'A rental can last at most 30 days.',
  },
}
