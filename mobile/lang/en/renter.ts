import { claims } from './claims'
import { invoices } from './invoices'
import { myRentals } from './myRentals'

export const renter = {
  claims,
  ...myRentals,
  ...invoices,
  license: {
    expiresSoon: { title: 'Your licence expires on %{date}', advice: 'Renew it to book past that day.' },
    expired: { title: 'Your licence has expired', advice: 'Send the renewed one to book again.' },
    inReview: { title: 'Your renewed licence is in review', advice: 'It will be reviewed by %{time}.' },
  },
  profile: {
    emailConfirmed: 'Your address is confirmed.',
    emailUnconfirmed: 'This address is not confirmed yet.',
    emailPending: 'Your new address, %{email}, waits for its code.',
    details: 'Your details',
    documents: 'Documents',
    licenseExpiry: 'Licence valid until',
    renewalRejected: 'Your renewed licence was not accepted',
    renew: 'Renew your licence',
    cardExpiry: 'Expires %{expiry}. Replace or remove it.',
    noCard: 'No saved card',
    noCardAdvice: 'Add one now, or when you book.',
    pages: { terms: 'Rental terms', privacy: 'Privacy notice', support: 'Help and support' },
    download: 'Download my data',
    downloadDetail: 'All that we hold on you, in one file.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      'Your profile, document photos and saved card are removed for good. Receipts are kept without your name.',
    deleteConfirm: 'Delete for good',
    deleted: 'Your account was deleted.',
  },
}
