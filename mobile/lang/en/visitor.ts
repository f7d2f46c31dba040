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
}
