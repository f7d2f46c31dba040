export const visitor = {
  legal: {
    signUp: 'By creating an account you accept our %{terms} and %{privacy}.',
    documents: 'By submitting you consent to us comparing your selfie with your ID, as set out in our %{privacy}.',
    booking: 'By confirming you accept our %{terms}.',
    terms: 'rental terms',
    privacy: 'privacy notice',
    cannotOpen: 'This device could not open the page. It is at %{url}',
  },
  support: 'Need help? Call %{phone}',
  browse: 'See cars and prices',
  browseDetail: 'Choose now, and book once you are approved.',
  browseSaved: 'Your choice is saved: %{model}.',
  next: {
    account: 'Next, sign up or sign in. We keep your choice.',
    approval: 'You can book once you are approved. We keep your choice.',
  },
  waiting: {
    title: 'Your choice is saved',
    inReview: 'Your documents are in review. %{due}',
    next: 'Once you are approved, your choice is one tap away. The car is not held until you pay.',
    earlyStart: 'Your start may pass before we answer. If it does, we offer you the soonest one.',
    keepLooking: 'Keep looking',
  },
  choice: {
    title: 'Your choice: %{model}',
    from: '%{duration} from %{time}',
    fromSoonest: '%{duration} from the soonest start',
    forget: 'Forget this choice',
    documentsNext: 'Your choice is saved. Send your documents to book it.',
  },
  changes: {
    start: 'It is too late for your start on %{time}. This is the same length, from the soonest start.',
    taken: 'The %{model} is now taken for this time.',
    plan: 'The protection that you chose is no longer offered. %{plan} is selected instead.',
    extra: 'An extra that you chose is no longer offered, or not as many. Check the extras below.',
  },
}
