export const invoices = {
  invoices: {
    title: 'Invoices as PDF',
    invoice: 'Invoice %{number}',
    credit_note: 'Credit Note %{number}',
    ofRental: 'For the rental\n%{date}',
    ofClaim: 'For a claim\n%{date}',
    lowers: 'On invoice %{number}\n%{date}',
  },
  company: {
    title: 'Company on invoices',
    row: 'Name, address and VAT number',
    about:
      'Renting for work? Your next invoices will name this company. An invoice is issued when a rental ends, and cannot be changed afterwards.',
    name: 'Company name',
    address: 'Company address',
    vatNumber: 'VAT number',
    vatHint: 'Leave it empty if the company has none.',
    saved: 'Your company is saved.',
    remove: 'Remove company',
    removeTitle: 'Remove this company?',
    removeMessage: 'Your next invoices will name only you.',
    removeConfirm: 'Remove',
    removed: 'Your company is removed.',
    writes: { save: 'Save your company', remove: 'Remove your company' },
  },
}
