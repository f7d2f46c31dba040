export const refusals = {
  email_taken: 'An account with this email already exists. Sign in, or reset your password.',
  wrong_password: 'The email or the password is wrong.',
  phone_needed: 'This email address was never confirmed, so we also need the phone number of the account.',
  second_step_setup: 'Staff sign in with a second step. Add this key to an authenticator app, and enter its code.',
  second_step_needed: 'Enter the code from your authenticator app.',
  last_fleet_manager: 'You are the only fleet manager, so your account cannot be deleted until there is another.',
  license_unusable: '%{problem} It cannot be approved: reject it, and say why.',
  own_account: 'Another agent must review your own account.',
  already_decided: 'This account is not waiting for review. Another agent may have decided already.',
  documents_replaced: 'The documents or the details have changed since you opened them. Look again before you decide.',
}

const tooManyWrongCodes = {
  one: 'Too many wrong codes. Try again in a minute.',
  other: 'Too many wrong codes. Try again in %{count} minutes.',
}

export const texts = {
  tooYoung: 'You must be at least %{age} to rent a car.',
  wrongCode: 'This code is wrong or has expired. Use the newest email, or ask for a new code.',
  wrongPassword: 'This is not your current password.',
  wrongPhone: 'This is not the phone number of the account.',
  wrongSecondStep: 'This code is wrong or has been used. Enter the next one that your authenticator app shows.',
  emailOnOtherAccount: 'Another account has this email address.',
  birthDateFixed: 'Your date of birth has been checked against your ID, and can no longer be changed.',
  licenseExpired: 'This licence expired on %{date}.',
  licenseEndsBeforeBooking: 'This licence expires on %{date}, before a booking that ends on %{end}.',
  redacted: '[removed]',
  export: {
    about:
      'Everything that %{operator} holds on you. Amounts are in Guyanese dollars, and times in UTC. The photos of your documents are in this file. Any other is at %{url}/media/<imageKey>, for you when signed in. A version of the terms is at %{url}/terms?version=<version>.',
  },
  waitBefore: {
    signIn: {
      one: 'Too many wrong passwords. Try again in a minute, or reset your password.',
      other: 'Too many wrong passwords. Try again in %{count} minutes, or reset your password.',
    },
    codeRequest: {
      one: 'Too many codes were asked for. Use the newest, or ask again in a minute.',
      other: 'Too many codes were asked for. Use the newest, or ask again in %{count} minutes.',
    },
    emailChange: {
      one: 'The email address was changed too often. Try again in a minute.',
      other: 'The email address was changed too often. Try again in %{count} minutes.',
    },
    codeGuess: tooManyWrongCodes,
    emailCodeGuess: tooManyWrongCodes,
    secondStep: tooManyWrongCodes,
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
    namelessGreeting: 'Hello,',
    steps: 'What to do next',
    support: 'Need help? Call us at any hour.',
    why: 'You are getting this email because you have an account with %{operator}.',
    whyUnconfirmed: 'You are getting this email because this address was given for an account with %{operator}.',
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
    lead: 'We have checked your new documents. You can book any rental that ends before your new licence does.',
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
  licenseReminder: {
    subject: 'Your driver’s licence expires on %{date}',
    title: 'Your licence expires soon',
    lead: 'The licence that we have for you expires on %{date}, so you cannot book a rental that ends after that day.',
    how: 'Once you have the new one, open Profile in the app and send it. You can still book on the old one while we look.',
    push: 'It expires on %{date}. Send the new one from your profile.',
  },
  news: {
    subject: 'There is news in the app',
    lead: 'Open the app to see it. We put no details in an email until its address is confirmed.',
    confirm:
      'To confirm this address, open the app and enter the code that we emailed. The app can send a new one. If this account is not yours, ignore this email.',
  },
  emailChangeAsked: {
    subject: 'A new email address was asked for',
    lead: 'Someone who has your password asked to move your account to another email address. This one stays in use until the new one is confirmed.',
    notYou: 'If that was not you, change your password in the app now, which cancels the move, and call us.',
  },
  emailCorrectionAsked: {
    subject: 'A new email address was asked for',
    lead: 'Our staff were asked to move your account to another email address. This one stays in use until the new one is confirmed in the app, by someone who is signed in as you.',
    notYou: 'If that was not you, cancel the change in the app, and call us.',
  },
  resetRefused: {
    subject: 'This address cannot reset a password yet',
    lead: 'Our staff entered this address, and it is not confirmed yet. Sign in with your password, or use a phone on which you are still signed in, and confirm it there.',
    notYou: 'If you did not ask for this, ignore it.',
  },
  emailChanged: {
    subject: 'Your email address was changed',
    lead: 'Your account now uses another email address, and nothing more will be sent to this one.',
    notYou: 'If that was not you, call us now.',
  },
  passwordChanged: {
    subject: 'Your password was changed',
    lead: 'Your password was changed in the app, and every other phone was signed out.',
    notYou: 'If that was not you, reset your password from the sign-in screen, and call us.',
  },
  codeLabel: 'Your code',
  addressCode: {
    subject: 'Confirm your email address',
    heading: 'Confirm your email address',
    lead: 'Enter this code in the app, so that we know that your confirmations and receipts reach you. It works for %{hours} hours.',
    notYou:
      'If you did not ask for it, someone mistyped their address: ignore this email. We never ask for this code by phone.',
  },
  resetCode: {
    subject: 'Your password reset code',
    heading: 'Reset your password',
    lead: 'Enter this code in the app to choose a new password. It works once, for %{minutes} minutes.',
    notYou:
      'If you did not ask for it, ignore this email: your password has not changed. We never ask for this code by phone.',
  },
}
