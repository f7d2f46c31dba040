export const refusals = {
  email_taken: 'An account with this email already exists. Sign in, or reset your password.',
  wrong_password: 'The email or the password is wrong.',
  own_account: 'Another agent must review your own account.',
  already_decided: 'This account is not waiting for review. Another agent may have decided already.',
  documents_replaced: 'The documents or the name have changed since you opened them. Look again before you decide.',
}

export const texts = {
  tooYoung: 'You must be at least %{age} to rent a car.',
  wrongCode: 'This code is wrong or has expired. Use the newest email, or ask for a new code.',
  waitBefore: {
    signIn: {
      one: 'Too many wrong passwords. Try again in a minute, or reset your password.',
      other: 'Too many wrong passwords. Try again in %{count} minutes, or reset your password.',
    },
    codeRequest: {
      one: 'Too many codes were asked for. Use the newest, or ask again in a minute.',
      other: 'Too many codes were asked for. Use the newest, or ask again in %{count} minutes.',
    },
    codeGuess: {
      one: 'Too many wrong codes. Try again in a minute.',
      other: 'Too many wrong codes. Try again in %{count} minutes.',
    },
  },
  alreadyInReview: 'Your documents are already being reviewed.',
  suspended: 'Your account is suspended. Call support.',
  photoUnusable: 'This photo is not one that you uploaded, or it is already in use. Take it again.',
  photoUnreadable: 'This file is not a JPEG or PNG photo, or it is damaged. Take the photo again.',
  photoTooCostly:
    'This picture is too large to read in the form in which it was saved. Send a smaller copy, as an ordinary JPEG.',
  photoTooManyPixels: 'A photo can have at most %{megapixels} megapixels.',
  tooManyPhotos: 'You have %{count} photos that were uploaded and never used, which is the limit. Call support.',
  phoneOf: 'Phone of %{email}',
  email: {
    greeting: 'Hello %{name},',
    steps: 'What to do next',
    support: 'Need help? Call us at any hour.',
    why: 'You are getting this email because you have an account with %{operator}.',
  },
  approved: {
    subject: 'Your account is validated: you can book a car',
    heading: 'You are ready to drive',
    lead: 'We have checked your documents, and your account is approved. You can now rent a car at any hour, with no counter and no queue.',
    name: 'Name',
    licenseUntil: 'Licence expiry',
    choose: 'Open the app and choose a car near you.',
    pay: 'Pick your protection and extras, and pay. You see the full price first.',
    unlock: 'At the car, follow the check-in and unlock it with your phone.',
    bring: 'Bring your driver’s licence and a charged phone on every trip.',
    push: 'Your account is approved. Book your first car.',
  },
  renewed: {
    subject: 'Your renewed licence is validated',
    heading: 'Your new licence is approved',
    lead: 'We have checked your new documents. You can book any rental that ends by the date below.',
    push: 'You can book rentals up to %{date}.',
  },
  rejected: {
    subject: 'We could not validate your account yet',
    heading: 'Please send your documents again',
    lead: 'We have looked at your documents, and cannot approve them as they are.',
    reason: 'The reason',
    open: 'Open the app and tap Resubmit.',
    retake: 'Take the three photos again in good light, with all four corners of each card in view.',
    send: 'Send them. The app shows when to expect our answer.',
    push: 'We could not approve them. Open the app to see why.',
  },
  renewalRejected: {
    subject: 'We could not validate your renewed licence',
    open: 'Open your profile in the app, and renew your licence again.',
    stillApproved: 'Your account stays approved on the licence that we already have.',
  },
  resetCode: {
    subject: 'Your password reset code',
    heading: 'Reset your password',
    lead: 'Enter this code in the app to choose a new password. It works once, for %{minutes} minutes.',
    label: 'Your code',
    notYou:
      'If you did not ask for it, ignore this email: your password has not changed. We never ask for this code by phone.',
  },
}
