export const refusals = {
  card_declined: 'Your card was declined.',
  processor_unavailable: 'We could not complete the payment, and you have not been charged. Try again.',
  key_reused: 'This Idempotency-Key was already used for a different request.',
  claim_lapsed:
    'The payment was not finished in time, so nothing was bought. Anything that your bank set aside is being given back.',
  price_changed: 'The price is now %{total}. Nothing was charged.',
  refund_changed: 'Free cancellation has just ended. The refund is now %{refund}.',
  not_approved: 'Your account must be approved before you can book.',
  license_expires:
    "Your driver's licence expires before this rental ends. Renew it in your profile, or choose an earlier end.",
  not_closed: 'The receipt is ready once the booking has ended.',
}

export const texts = {
  order: {
    unknownCar: 'We do not know this car.',
    planNotOnSale: 'This protection plan is not on sale. Choose another.',
    extraNotOnSale: 'This extra is not on sale.',
    tooMany: '%{label}: you can add at most %{max}.',
  },
  cardMissing: 'Enter a card. You have none saved.',
  cardExpired: 'This card has expired.',
  cannotCancel: 'A booking can be cancelled only before it starts. Call us if you need help.',
  cannotExtend: 'A rental can be extended only while it is under way, and before its end.',
  endNotLater: 'The new end must be after the present one.',
  noDepositToApprove: 'This booking has no deposit waiting for approval.',
  nothingOwed: 'You have no balance due.',
  refundTooLarge: 'At most %{amount} can be refunded.',
  abandoned: 'Not completed.',
  noClearAnswer: 'The bank gave no clear answer, so it was called off.',
  calledOff:
    'We could not complete the payment, so nothing was bought. Anything that your bank took is being given back. Try again.',
  depositRefused: 'Your bank would not hold the deposit, so what you paid is being given back. %{reason}',
  notAuthenticated: 'Your bank could not confirm that it was you.',
  otherPayment: 'Another payment of yours is still going through, so this one was not made. Try again in a moment.',
  replaced:
    'You began another payment, so this one was called off. Anything that your bank set aside is being given back.',
  cardNeedsApproval: 'You can save a card once your account is approved.',
  tooManyCards: 'Too many cards were tried on this account. A saved card still works, or try again tomorrow.',
  partlyApproved: 'Your bank approved only part of the amount, so nothing was taken. Try another card.',
  vat: 'VAT %{percent}%',
  fields: {
    car: 'Car',
    station: 'Pick-up and return',
    start: 'Start',
    end: 'End',
    kmAllowed: 'Distance included',
    subtotal: 'Before VAT',
    total: 'Total',
    paid: 'Paid',
  },
  car: '%{model}, %{plate}',
  station: '%{name}, %{address}',
  km: '%{km} km',
  invoice: {
    line: '%{label} × %{qty}',
    rental: 'Car rental (hours)',
    protection: '%{name} protection (days)',
    late: 'Late return (hours)',
    extraKm: 'Extra distance (km)',
    cancelled: 'Late cancellation (hours)',
    no_show: 'No-show (hours)',
    refund: 'Refund',
    completed: 'Thank you for driving with us. Here is your invoice.',
  },
  confirmed: {
    subject: 'Booking confirmed: %{model}, %{start}',
    heading: 'Your car is booked',
    intro: 'There is no counter to visit. Go straight to the car, and open it with the app.',
    arrive: 'From %{time}, stand by the car and tap Start check-in.',
    photos: 'Photograph its four sides and the dashboard, and mark any damage.',
    unlock: 'Tap Unlock and drive away.',
    depositHeld: 'A deposit of %{amount} is held on your card, not charged. We release it when the rental ends.',
    depositLater: 'A deposit of %{amount} will be held on your card on %{time}. We release it when the rental ends.',
    freeUntil:
      'You can cancel free of charge until %{time}. After that, or if you do not check in within 30 minutes of the start, the fee is %{fee}.',
    feeApplies: 'If you cancel, or do not check in within 30 minutes of the start, the fee is %{fee}.',
  },
  extended: {
    subject: 'Rental extended to %{end}',
    heading: 'Your rental is extended',
    intro: 'Bring the car back by %{end}. The extension cost %{amount}.',
  },
  closed: {
    cancelled: { subject: 'Booking cancelled: %{start}', heading: 'Your booking is cancelled' },
    no_show: { subject: 'Booking missed: %{start}', heading: 'You missed your booking' },
    byRenter: 'You cancelled this booking in the app.',
    missed: 'The car was not picked up in time, so we have freed it for others.',
    refund: '%{refund} is on its way back to your card. Your bank may take some days to show it.',
    deposit: 'We are releasing your deposit.',
  },
  approveDeposit: {
    title: 'Approve your deposit',
    body: 'Your bank refused the %{amount} deposit hold for your booking of %{start}. Open the booking in the app to approve it, or to use another card.',
  },
  balanceDue: {
    title: 'You have a balance to pay',
    body: 'We could not take %{amount} for your last rental. Pay it under Profile in the app. You can book again as soon as it is paid.',
  },
  alerts: {
    holdRefused: "A deposit hold of %{amount} was refused. The renter's approval has been asked for.",
    stuck: 'A %{kind} of %{amount} has not gone through, and is being tried again. Its id at the processor is %{id}.',
    cardTesting: 'An account tried more than %{limit} new cards in a day, and may be testing stolen ones.',
    unconfirmed:
      'The bank gave no clear answer to a %{kind} of %{amount}, and the processor found nothing to void. Check that nothing was taken. Its id at the processor is %{id}.',
    voided:
      'A %{kind} of %{amount} was voided after it had been recorded as made. Collect it by hand. Its id at the processor is %{id}.',
    contradicted:
      'The processor approved a %{kind} of %{amount} after it had been given up. Reverse it by hand. Its id at the processor is %{id}.',
  },
  challenge: {
    succeeded: 'Payment approved',
    running: 'Finishing your payment',
    refused: 'Payment not completed',
    goBack: 'You can go back to the app.',
  },
}
