export const texts = {
  titles: {
    terms: 'Rental terms',
    privacy: 'Privacy notice',
    support: 'Support',
    'delete-account': 'Delete your account',
  },
  version: 'Version %{version}, first published on %{date}',
  otherVersions: 'Other versions',
  notCurrent: 'This version is no longer in force for new accounts and bookings.',
  call: 'Call %{phone}',
  deletion: {
    email: 'Email',
    password: 'Password',
    submit: 'Delete my account',
    wrongPassword: 'The email or the password is wrong, or the account is deleted already.',
    staff: 'A staff account can be deleted only in the app, which asks for its second step.',
    done: {
      title: 'Your account is deleted',
      message: 'Your profile, documents and saved card are gone. You can sign up again with the same email address.',
    },
  },
}
